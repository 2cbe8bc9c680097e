export { NewPhotoScreen as default } from '@/features/photo-editor/NewPhotoScreen';
