export { TodayRedirect as default } from '@/features/background-location/TodayRedirect';
