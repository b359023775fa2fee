import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName, PressableScale, Text } from '@/components/base';
import { createStyles, useTheme } from '@/styles';

interface ShareTargetButtonProps {
  icon: IconName;
  label: string;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShareTargetButton({
  icon,
  label,
  isLoading,
  isDisabled,
  onPress,
}: ShareTargetButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <PressableScale
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && !isLoading && styles.disabled]}
    >
      <View style={styles.badge}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
        ) : (
          <Icon name={icon} size={26} color="onPrimary" />
        )}
      </View>
      <Text variant="small" align="center" maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  button: { flex: 1, alignItems: 'center', gap: spacing.xs },
  disabled: { opacity: 0.45 },
  badge: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
