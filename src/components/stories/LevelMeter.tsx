import { View } from 'react-native';

import { LEVEL_COUNT } from '@/hooks/stories/useStoryRecorder';
import { createStyles } from '@/styles';

const METER_HEIGHT = 56;
const BAR_WIDTH = 5;

/** Draws `levels`, each from 0 to 1, with the latest at the right. */
export function LevelMeter({ levels }: { levels: readonly number[] }) {
  const styles = useStyles();
  const firstLevelIndex = LEVEL_COUNT - levels.length;
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: LEVEL_COUNT }, (_, index) => {
        const level = levels[index - firstLevelIndex];
        const height = Math.max(BAR_WIDTH, (level ?? 0) * METER_HEIGHT);
        return (
          <View
            key={index}
            style={[styles.bar, level !== undefined && styles.active, { height }]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  meter: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, height: METER_HEIGHT },
  bar: { width: BAR_WIDTH, borderRadius: radii.round, backgroundColor: colors.track },
  active: { backgroundColor: colors.primary },
}));
