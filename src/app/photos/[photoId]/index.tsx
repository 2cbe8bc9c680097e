export { PhotoDetailScreen as default } from '@/features/photo-detail/PhotoDetailScreen';
