import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, type Tone, tones, useHasLargeText, useTheme } from '@/styles';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface OptionRowProps {
  title: string;
  description?: string;
  isDescriptionItalic?: boolean;
  /** Shown at the end of the title line, such as a percentage. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  tone?: Tone;
  isSelected: boolean;
  onPress: () => void;
  /** Shown below the description. */
  children?: ReactNode;
}

/** One choice of several. Wrap the rows in a `View` with the role `radiogroup`. */
export function OptionRow({
  title,
  description,
  isDescriptionItalic,
  value,
  icon,
  leading,
  tone = 'primary',
  isSelected,
  onPress,
  children,
}: OptionRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { fill, tint, text } = tones[tone];
  const selectedStyle = {
    borderColor: colors[fill],
    backgroundColor: colors[tint],
    boxShadow: `inset 0 0 0 1px ${colors[fill]}`,
  };
  const picture = icon ? (
    <IconBadge icon={icon} tone={tone} shape="square" isFilled={isSelected} />
  ) : (
    leading
  );
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={[title, description, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[styles.row, isSelected && selectedStyle]}
    >
      {!hasLargeText && picture}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="button" style={styles.title}>
            {title}
          </Text>
          {value ? (
            <Text variant="label" color={isSelected ? text : 'muted'}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="caption" isItalic={isDescriptionItalic}>
            {description}
          </Text>
        ) : null}
        {children}
      </View>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={24}
        color={isSelected ? text : 'borderStrong'}
      />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    minHeight: 56,
    paddingVertical: 9,
    paddingHorizontal: spacing.ms,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
}));
