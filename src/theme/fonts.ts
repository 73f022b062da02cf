import MaterialIcons from '@expo/vector-icons/MaterialIcons';
// Each weight by its own path: the package's root would bundle all 18 files.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

import { FONT_FAMILIES } from './typography';

export const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  // Otherwise each icon of the first screen would start blank, and render again.
  ...MaterialIcons.font,
};
