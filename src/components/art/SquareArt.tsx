import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { SvgAsset } from './types';

export type SquareArtProps = {
  /** Width and height in dp. */
  size?: number;
  /** Without a label the drawing is decorative and hidden from screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function getImageAccessibilityProps(accessibilityLabel: string | undefined) {
  return accessibilityLabel === undefined
    ? ({ 'aria-hidden': true } as const)
    : ({ accessible: true, role: 'img', 'aria-label': accessibilityLabel } as const);
}

export function SquareArt({
  asset: Asset,
  size,
  accessibilityLabel,
  style,
}: SquareArtProps & { asset: SvgAsset; size: number }) {
  return (
    <View style={style} {...getImageAccessibilityProps(accessibilityLabel)}>
      <Asset width={size} height={size} />
    </View>
  );
}
