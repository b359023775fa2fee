import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/styles';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  isHighlighted?: boolean;
  children: ReactNode;
}

/** One row's share of a card, for virtualised lists, which cannot wrap their rows in `ListGroup`. */
export function ListCell({ isFirst, isLast, isHighlighted = false, children }: ListCellProps) {
  const styles = useStyles();
  const corners = [isFirst && styles.topCorners, isLast && styles.bottomCorners];
  return (
    <View style={[styles.cell, corners, isHighlighted && styles.highlighted]}>
      {children}
      {/* An overlay, since FlashList ignores a 1 dp difference in row heights and leaves a gap. */}
      <View style={[styles.border, corners, !isFirst && styles.openTop]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  highlighted: { backgroundColor: colors.inset },
  topCorners: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottomCorners: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
  openTop: { borderTopWidth: 0 },
}));
