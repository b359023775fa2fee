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
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        isHighlighted && styles.highlighted,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  cell: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  highlighted: { backgroundColor: colors.inset },
}));
