import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, type Tone, tones, useTheme } from '@/styles';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A status label that cannot be pressed. For a filter, use `Chip`. */
export function Tag({ label, icon, tone = 'primary', style }: TagProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { tint, text } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[tint] }, style]}>
      {icon && <Icon name={icon} size={15} color={text} />}
      <Text variant="captionStrong" color={text} maxFontSizeMultiplier={1.6} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingVertical: 5,
    paddingHorizontal: 10,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
}));
