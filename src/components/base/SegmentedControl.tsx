import { Pressable, ScrollView, View } from 'react-native';

import { createStyles, MIN_TARGET_SIZE } from '@/styles';

import { Text } from './Text';
import { useScrollIntoView } from './useScrollIntoView';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `underline` spans the screen, with its own padding, and scrolls when the labels overflow. */
  variant?: 'pill' | 'underline';
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  variant = 'pill',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { scrollRef, revealItem } = useScrollIntoView();
  const isPill = variant === 'pill';
  const tabList = (
    <View role="tablist" style={isPill ? styles.pillList : styles.underlineList}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            onLayout={isSelected ? revealItem : undefined}
            style={({ pressed }) => [
              styles.tab,
              isPill && styles.pillTab,
              pressed && styles.pressed,
            ]}
          >
            {isSelected && <View style={isPill ? styles.pillIndicator : styles.underline} />}
            <Text
              variant="captionStrong"
              color={isSelected ? 'primary' : 'muted'}
              align="center"
              maxFontSizeMultiplier={isPill ? 1.25 : 1.4}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );

  if (isPill) return tabList;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {tabList}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, shadows, spacing }) => ({
  tab: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  pillList: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  pillTab: { flexGrow: 1, flexShrink: 1, padding: spacing.sm },
  pillIndicator: {
    position: 'absolute',
    inset: 3,
    borderRadius: radii.control - 3,
    backgroundColor: isDark ? colors.primaryTint : colors.surface,
    ...shadows.card,
  },
  underlineList: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 3,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  scroller: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.sm, marginBottom: spacing.xs },
  scrollerContent: { flexGrow: 1, paddingHorizontal: spacing.md },
}));
