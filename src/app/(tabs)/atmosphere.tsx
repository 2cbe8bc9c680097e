export { AtmosphereScreen as default } from '@/features/atmosphere/AtmosphereScreen';
