import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, useTheme } from '@/styles';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width = '100%', height = 16, radius, style }: SkeletonProps) {
  const { colors, radii } = useTheme();
  const opacity = useSharedValue(0.8);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius ?? radii.sm, backgroundColor: colors.track },
        style,
        pulseStyle,
      ]}
    />
  );
}

/** A row of at least this height is a card with a large picture above its text. */
const MIN_PICTURE_CARD_HEIGHT = 140;
const MAX_THUMBNAIL_SIZE = 64;

function SkeletonRow({ height }: { height: number }) {
  const { radii, spacing } = useTheme();
  const styles = useStyles();
  const hasLargePicture = height >= MIN_PICTURE_CARD_HEIGHT;
  const thumbnailSize = Math.min(height - 2 * spacing.ms, MAX_THUMBNAIL_SIZE);
  return (
    <View style={[styles.card, !hasLargePicture && styles.row, { height }]}>
      {hasLargePicture ? (
        <Skeleton radius={radii.control} style={styles.fill} />
      ) : (
        <Skeleton width={thumbnailSize} height={thumbnailSize} radius={radii.control} />
      )}
      <View style={[styles.lines, !hasLargePicture && styles.fill]}>
        <Skeleton width="60%" height={12} />
        <Skeleton width="35%" height={8} />
      </View>
    </View>
  );
}

interface SkeletonListProps {
  rowCount?: number;
  rowHeight?: number;
}

export function SkeletonList({ rowCount = 5, rowHeight = 68 }: SkeletonListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" accessibilityLabel={t('loading')} style={styles.lines}>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} height={rowHeight} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    gap: spacing.ms,
    padding: spacing.ms,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  fill: { flex: 1 },
  lines: { gap: spacing.sm },
}));
