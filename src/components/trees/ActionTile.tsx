import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName, PressableScale, Text } from '@/components/base';
import { createStyles, useTheme } from '@/styles';

/** At a font scale of 1. Tiles that do not fit wrap onto another row. */
const TILE_WIDTH = 58;
const WIDE_TILE_WIDTH = 94;

interface ActionTileProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon: IconName;
  variant?: 'primary' | 'wide' | 'regular';
  isDisabled?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function ActionTile({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'regular',
  isDisabled = false,
  isLoading = false,
  onPress,
}: ActionTileProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isPrimary = variant === 'primary';
  const isWide = variant !== 'regular';
  const iconColor = isPrimary ? 'onPrimary' : 'primary';
  const flexBasis = (isWide ? WIDE_TILE_WIDTH : TILE_WIDTH) * fontScale;

  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.tile,
        { flexBasis },
        isWide && styles.wide,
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
        {label}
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
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  wide: { justifyContent: 'center' },
  primary: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  icon: { height: 26, justifyContent: 'center' },
}));
