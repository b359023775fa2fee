import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, MIN_TARGET_SIZE, useHasLargeText } from '@/styles';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** A labelled row in which the label is part of the touch target. */
export function Switch({ label, description, icon, value, onValueChange, style }: SwitchProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      accessibilityLabel={label}
      accessibilityHint={description}
      onPress={() => onValueChange(!value)}
      style={[styles.row, style]}
    >
      {icon && !hasLargeText && <Icon name={icon} color="primary" />}
      <View style={styles.texts}>
        <Text>{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, minHeight: MIN_TARGET_SIZE },
  texts: { flex: 1 },
  track: {
    width: 50,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.muted,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: radii.round, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
