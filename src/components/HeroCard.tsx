import type { ReactNode } from 'react';

import { useTheme } from '@/theme';

import { Card } from './Card';

export function HeroCard({ children }: { children: ReactNode }) {
  const { spacing } = useTheme();
  return (
    <Card variant="hero" style={{ gap: spacing.md }}>
      {children}
    </Card>
  );
}
