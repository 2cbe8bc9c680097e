export { InspirationScreen as default } from '@/features/inspiration/InspirationScreen';
