// Each weight by its own path: the package root would bundle all eighteen.
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import type { FontSource } from 'expo-font';

import { Ionicons } from './iconSet';
import { fonts } from './tokens';

export const FONT_ASSETS: Record<string, FontSource> = {
  [fonts.medium]: Barlow_500Medium,
  [fonts.semiBold]: Barlow_600SemiBold,
  [fonts.bold]: Barlow_700Bold,
  ...Ionicons.font,
};
