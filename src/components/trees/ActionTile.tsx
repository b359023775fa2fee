import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName, PressableScale, Text } from '@/components/base';
import { createStyles, useHasLargeText, useIsNarrow, useTheme } from '@/styles';

interface ActionTileProps {
  label: string;
  icon: IconName;
  variant?: 'primary' | 'wide' | 'regular';
  isDisabled?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

/** As wide as the longest word of its label, so that no language or font scale breaks a word. */
export function ActionTile({
  label,
  icon,
  variant = 'regular',
  isDisabled = false,
  isLoading = false,
  onPress,
}: ActionTileProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const isPrimary = variant === 'primary';
  const isWide = variant !== 'regular';
  const iconColor = isPrimary ? 'onPrimary' : 'primary';

  return (
    <PressableScale
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.tile,
        isWide && styles.wide,
        hasLargeText && styles.halfRow,
        isWide && isNarrow && styles.fullRow,
        isPrimary && styles.primary,
        isDisabled && styles.disabled,
      ]}
    >
      <View style={styles.icon}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[iconColor]} />
        ) : (
          <Icon name={icon} size={isWide ? 26 : 22} color={iconColor} />
        )}
      </View>
      <Text
        variant={isWide ? 'button' : 'small'}
        color={isPrimary ? 'onPrimary' : 'heading'}
        align="center"
      >
        {label.replaceAll(' ', '\n')}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  wide: { flexGrow: 3, justifyContent: 'center', paddingHorizontal: spacing.sm },
  halfRow: { minWidth: '45%' },
  fullRow: { width: '100%' },
  primary: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  // Wider than most labels, which gives those tiles one width.
  icon: { width: 48, height: 26, alignItems: 'center', justifyContent: 'center' },
}));
