export { NotificationsScreen as default } from '@/features/reminders/NotificationsScreen';
