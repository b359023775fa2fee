import { View } from 'react-native';

import { Text } from '@/components/base';
import { getScaleBarSize } from '@/geo/scaleBar';
import type { MapCamera } from '@/geo/viewport';
import { useFormat } from '@/hooks';
import { createStyles } from '@/styles';

const MAX_BAR_WIDTH_DP = 96;

export function ScaleBar({ camera, bottom }: { camera: MapCamera; bottom: number }) {
  const styles = useStyles();
  const { formatDistance } = useFormat();
  const { distanceMetres, widthDp } = getScaleBarSize(camera, MAX_BAR_WIDTH_DP);
  return (
    <View testID="scale-bar" aria-hidden style={[styles.container, { bottom }]}>
      <Text variant="small" maxFontSizeMultiplier={1.3}>
        {formatDistance(distanceMetres)}
      </Text>
      <View style={[styles.bar, { width: widthDp }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: {
    position: 'absolute',
    right: spacing.md,
    marginBottom: spacing.sm,
    alignItems: 'flex-end',
    paddingHorizontal: 6,
    paddingTop: 2,
    paddingBottom: 5,
    borderRadius: radii.sm,
    backgroundColor: colors.glass,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.heading },
}));
