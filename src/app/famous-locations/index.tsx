export { FamousLocationsScreen as default } from '@/features/famous-locations/FamousLocationsScreen';
