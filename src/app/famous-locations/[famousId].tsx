export { FamousLocationScreen as default } from '@/features/famous-locations/FamousLocationScreen';
