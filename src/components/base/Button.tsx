import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, createStyles, MIN_TARGET_SIZE, useHasLargeText, useTheme } from '@/styles';

import { EitBadge } from './EitBadge';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  outline: 'heading',
  ghost: 'muted',
  link: 'primary',
  danger: 'error',
  floating: 'heading',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows the EIT that the action earns. */
  eitAmount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. Set it where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** The part of a button that a container such as `EmptyState` lets its caller choose. */
export type ButtonAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isLoading'>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  eitAmount,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const labelColor = LABEL_COLORS[variant];
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && !hasLargeText && <Icon name={icon} size={20} color={labelColor} />}
      <Text
        variant={variant === 'link' ? 'label' : 'button'}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </Text>
      {eitAmount !== undefined && <EitBadge amount={eitAmount} />}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: MIN_TARGET_SIZE,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.md },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.ms },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.inset, borderWidth: 1, borderColor: colors.border },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  ghost: {},
  link: { paddingHorizontal: 0 },
  danger: { backgroundColor: colors.errorTint },
  floating: {
    borderWidth: 1,
    borderColor: colors.glassRim,
    backgroundColor: colors.glass,
    borderRadius: radii.round,
    ...shadows.floating,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
