export { BatchImportScreen as default } from '@/features/photo-import/BatchImportScreen';
