import type { ReactNode } from 'react';

import { Card } from './Card';
import { useTheme } from '@/theme';

export function HeroCard({ children }: { children: ReactNode }) {
  const { spacing } = useTheme();
  return (
    <Card variant="hero" style={{ gap: spacing.md }}>
      {children}
    </Card>
  );
}
