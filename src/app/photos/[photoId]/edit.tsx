export { EditPhotoScreen as default } from '@/features/photo-editor/EditPhotoScreen';
