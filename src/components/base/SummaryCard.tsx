import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useHasLargeText } from '@/styles';

import { Card } from './Card';

interface SummaryCardProps {
  /** Decorative: it is omitted at large font scales, where the text needs the full width. */
  picture: ReactNode;
  variant?: 'deep' | 'inset';
  children: ReactNode;
}

export function SummaryCard({ picture, variant = 'deep', children }: SummaryCardProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Card variant={variant} style={styles.card}>
      {!hasLargeText && picture}
      <View style={styles.texts}>{children}</View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
}));
