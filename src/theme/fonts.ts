// Each weight by its own path: the package's root would bundle all 18 files.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { MaterialIcons_400Regular } from '@expo-google-fonts/material-icons/400Regular';

import { ICON_FONT_FAMILY } from './icons';
import { FONT_FAMILIES } from './typography';

export const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [ICON_FONT_FAMILY]: MaterialIcons_400Regular,
};
