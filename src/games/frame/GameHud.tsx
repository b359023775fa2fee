import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/base/IconButton';
import { Text } from '@/components/base/Text';
import { createStyles, MIN_TARGET_SIZE, spacing } from '@/styles';

interface GameHudProps {
  score: number;
  label: string;
  onPause: () => void;
  trailing?: ReactNode;
  /** Keeps the score readable where scenery passes behind it. */
  hasScoreBackdrop?: boolean;
}

/** The top row of every game, including the top inset. */
export function GameHud({ score, label, onPause, trailing, hasScoreBackdrop }: GameHudProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.row, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.leading}>
        <IconButton
          icon="pause"
          variant="floating"
          accessibilityLabel={t('pause.pause')}
          onPress={onPause}
        />
      </View>
      <View
        accessible
        role="group"
        accessibilityLabel={`${label}: ${score}`}
        style={[styles.score, hasScoreBackdrop && styles.scoreBackdrop]}
      >
        <Text variant="title">{score}</Text>
        <Text variant="overline" color="heading" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

interface HudPillProps {
  accessibilityLabel: string;
  children: ReactNode;
}

export function HudPill({ accessibilityLabel, children }: HudPillProps) {
  const styles = useStyles();
  return (
    <View accessible role="group" accessibilityLabel={accessibilityLabel} style={styles.pill}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  leading: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  trailing: { flex: 1, alignItems: 'flex-end', pointerEvents: 'none' },
  score: { alignItems: 'center', pointerEvents: 'none' },
  scoreBackdrop: {
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
    backgroundColor: colors.glass,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: colors.glass,
    ...shadows.floating,
  },
}));
