import type { StyleProp, ViewStyle } from 'react-native';

import { type ColorName, createStyles, MIN_TARGET_SIZE } from '@/styles';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const ICON_COLORS = {
  outline: 'heading',
  floating: 'heading',
  darkGlass: 'onDeep',
  plain: 'heading',
  primary: 'onPrimary',
} as const satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outline',
  badgeCount = 0,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={24} color={ICON_COLORS[variant]} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  floating: {
    borderWidth: 1,
    borderColor: colors.glassRim,
    backgroundColor: colors.glass,
    ...shadows.floating,
  },
  darkGlass: {
    backgroundColor: colors.darkGlass,
    borderWidth: 1,
    borderColor: colors.darkGlassRim,
  },
  plain: {},
  primary: { backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  badge: { position: 'absolute', top: -2, right: -2 },
}));
