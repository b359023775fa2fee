import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/styles';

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

interface SkeletonListProps {
  rowCount?: number;
  rowHeight?: number;
}

export function SkeletonList({ rowCount = 5, rowHeight = 68 }: SkeletonListProps) {
  const { t } = useTranslation();
  const { radii, spacing } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t('loading')}
      style={{ gap: spacing.sm }}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={rowHeight} radius={radii.card} />
      ))}
    </View>
  );
}
