export { GoldenHourScreen as default } from '@/features/golden-hour/GoldenHourScreen';
