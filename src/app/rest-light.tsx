export { RestLightScreen as default } from '@/features/rest-light/RestLightScreen';
