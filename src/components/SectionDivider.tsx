import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme';

/** The band between sections. It extends over the screen's gutters. */
export function SectionDivider({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return <View style={[styles.band, style]} />;
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  band: { height: sizes.track, marginHorizontal: -spacing.lg, backgroundColor: colors.card },
}));
