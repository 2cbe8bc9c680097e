export { AlignmentScreen as default } from '@/features/alignment/AlignmentScreen';
