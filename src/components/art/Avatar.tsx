import { StyleSheet, View } from 'react-native';

import { getAvatarAppearance } from './avatarAppearance';
import { FluentEmoji } from './FluentEmoji';
import { getImageAccessibilityProps, type SquareArtProps } from './SquareArt';

const ICON_SCALE = 0.68;

export function Avatar({
  userId,
  size = 40,
  accessibilityLabel,
  style,
}: SquareArtProps & { userId: string }) {
  const { icon, tint } = getAvatarAppearance(userId);

  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tint },
        style,
      ]}
      {...getImageAccessibilityProps(accessibilityLabel)}
    >
      <FluentEmoji icon={icon} size={Math.round(size * ICON_SCALE)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
