import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps, useWindowDimensions, View } from 'react-native';

import { createStyles, useHasLargeText, useTheme } from '@/styles';
import { countCodePoints } from '@/utils/countCodePoints';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  value: string;
  icon?: IconName;
  error?: string;
  hint?: string;
  /** Shows a counter. Longer text is kept and marked, never cut off. */
  maxCharacters?: number;
}

const MULTILINE_MIN_HEIGHT = 84;

export function Field({
  label,
  isLabelHidden = false,
  icon,
  error,
  hint,
  maxCharacters,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasLargeText = useHasLargeText();
  const { fontScale } = useWindowDimensions();
  const sizeStyle = inputProps.multiline
    ? [styles.multiline, { minHeight: MULTILINE_MIN_HEIGHT * fontScale }]
    : styles.singleLine;
  const characterCount = countCodePoints(inputProps.value);
  const isTooLong = maxCharacters !== undefined && characterCount > maxCharacters;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="overline">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          inputProps.multiline && styles.multilineBox,
          isFocused && styles.focused,
          (Boolean(error) || isTooLong) && styles.invalid,
        ]}
      >
        {icon && !hasLargeText && <Icon name={icon} color="muted" />}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={hint}
          placeholderTextColor={colors.muted}
          selectionColor={colors.secondary}
          maxFontSizeMultiplier={2}
          {...inputProps}
          style={[styles.input, sizeStyle, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {maxCharacters !== undefined && (
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.4}
            color={isTooLong ? 'error' : 'muted'}
            style={inputProps.multiline && styles.multilineCounter}
          >
            {characterCount} / {maxCharacters}
          </Text>
        )}
      </View>
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing, typography }) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  multilineBox: { flexDirection: 'column', alignItems: 'stretch' },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    paddingVertical: spacing.ms,
    paddingHorizontal: 0,
    // The border of `box` shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  singleLine: { flex: 1, minWidth: 0, minHeight: 50 },
  multiline: { lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  multilineCounter: { alignSelf: 'flex-end', paddingBottom: spacing.sm },
}));
