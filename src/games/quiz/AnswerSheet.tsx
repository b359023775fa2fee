import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@/styles';

import { useIsCompact } from './layout';

/** How far the sheet covers the scene above it, so that the scene fills its round corners. */
export const SHEET_OVERLAP = 24;

export function AnswerSheet({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = useIsCompact() ? spacing.sm : spacing.ms;
  return (
    <View
      style={[
        styles.sheet,
        { gap: padding, paddingTop: padding, paddingBottom: padding + insets.bottom },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    marginTop: -SHEET_OVERLAP,
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: SHEET_OVERLAP,
    borderTopRightRadius: SHEET_OVERLAP,
    backgroundColor: colors.surface,
  },
}));
