export { PhotoViewerScreen as default } from '@/features/photo-detail/PhotoViewerScreen';
