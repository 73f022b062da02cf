import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '@/components/SectionTitle';
import { createStyles } from '@/theme';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm, paddingBottom: spacing.xs },
}));
