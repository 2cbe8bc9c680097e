export { SpotsScreen as default } from '@/features/spots/SpotsScreen';
