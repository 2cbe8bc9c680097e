export { PlaceSearchScreen as default } from '@/features/place-search/PlaceSearchScreen';
