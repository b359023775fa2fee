import { createContext, type ReactNode, use } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorName, createStyles, MIN_TARGET_SIZE } from '@/styles';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { type RevealItem, useScrollIntoView } from './useScrollIntoView';

const RevealChipContext = createContext<RevealItem | undefined>(undefined);

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave undefined for a chip that opens something instead of toggling. */
  isSelected?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  /** For a chip over a map or a photo. */
  isFloating?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  iconColor = 'primary',
  trailingIcon,
  isFloating = false,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const revealChip = use(RevealChipContext);
  const labelColor = isSelected ? 'onPrimary' : 'heading';
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      onLayout={isSelected ? revealChip : undefined}
      style={styles.target}
    >
      <View style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={isSelected ? 'onPrimary' : iconColor} />}
        <Text
          variant="captionStrong"
          color={labelColor}
          numberOfLines={1}
          maxFontSizeMultiplier={1.6}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={labelColor} />}
      </View>
    </PressableScale>
  );
}

interface ChipRowProps {
  /** True inside a padded parent: the row then scrolls to the edges of the screen. */
  isInsidePadding?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ChipRow({ isInsidePadding = true, style, children }: ChipRowProps) {
  const styles = useStyles();
  const { scrollRef, revealItem } = useScrollIntoView();
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, isInsidePadding && styles.fullWidth, style]}
      contentContainerStyle={styles.rowContent}
    >
      <RevealChipContext value={revealItem}>{children}</RevealChipContext>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.ms,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  floating: {
    paddingHorizontal: 9,
    backgroundColor: colors.glass,
    borderColor: colors.glassRim,
    ...shadows.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  row: { flexGrow: 0, flexShrink: 0 },
  fullWidth: { marginHorizontal: -spacing.md },
  rowContent: { gap: 6, paddingHorizontal: spacing.md },
}));
