export { LightCalendarScreen as default } from '@/features/light-calendar/LightCalendarScreen';
