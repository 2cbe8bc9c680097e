import Ionicons from '@expo/vector-icons/Ionicons';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS: Record<string, FontSource> = {
  [FONT_FAMILIES.medium]: Manrope_500Medium,
  [FONT_FAMILIES.bold]: Manrope_700Bold,
  [FONT_FAMILIES.extraBold]: Manrope_800ExtraBold,
  ...Ionicons.font,
};
