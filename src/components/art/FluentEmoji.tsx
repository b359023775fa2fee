import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { getImageAccessibilityProps, type SquareArtProps } from './SquareArt';

/** The default export of a module of `@iconify-icons/fluent-emoji-flat`. */
export type FluentEmojiIcon = { body: string; width?: number; height?: number };

const DEFAULT_VIEW_BOX_SIZE = 32;

export function FluentEmoji({
  icon,
  size = 32,
  accessibilityLabel,
  style,
}: SquareArtProps & { icon: FluentEmojiIcon }) {
  const { body, width = DEFAULT_VIEW_BOX_SIZE, height = DEFAULT_VIEW_BOX_SIZE } = icon;

  return (
    <View style={style} {...getImageAccessibilityProps(accessibilityLabel)}>
      <SvgXml
        xml={`<svg viewBox="0 0 ${width} ${height}">${body}</svg>`}
        width={size}
        height={size}
      />
    </View>
  );
}
