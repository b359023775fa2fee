import { View } from 'react-native';

import { type Tone, tones, useTheme } from '@/styles';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'circle' | 'square';
  isFilled?: boolean;
}

export function IconBadge({
  icon,
  tone = 'primary',
  size = 40,
  shape = 'circle',
  isFilled = false,
}: IconBadgeProps) {
  const { colors, radii } = useTheme();
  const { fill, tint, text } = tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: shape === 'circle' ? radii.round : radii.control,
        backgroundColor: colors[isFilled ? fill : tint],
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={isFilled ? 'onPrimary' : text} />
    </View>
  );
}
