import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, useTheme } from '@/styles';

import { Gradient } from './Gradient';

interface ProgressBarProps {
  /** From 0 to 1. Values outside that range are clamped. */
  value: number;
  accessibilityLabel: string;
  /** `reward` is the gold bar for a deep green background. */
  tone?: 'primary' | 'secondary' | 'reward';
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  value,
  accessibilityLabel,
  tone = 'primary',
  height = 6,
  style,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percentage = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, tone === 'reward' && styles.deepTrack, { height }, style]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[tone] }]}>
        {tone === 'reward' && (
          <Gradient colors={[colors.reward, colors.rewardOnDeep]} direction="horizontal" />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { borderRadius: radii.round, overflow: 'hidden', backgroundColor: colors.track },
  deepTrack: { backgroundColor: colors.deepTrack },
  bar: { height: '100%', borderRadius: radii.round, overflow: 'hidden' },
}));
