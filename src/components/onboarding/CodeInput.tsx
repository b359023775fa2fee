import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/base';
import { normaliseSignInCode, SIGN_IN_CODE_LENGTH } from '@/session/accountSchemas';
import { createStyles } from '@/styles';

interface CodeInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** One transparent input lies over the boxes, so that pasting and autofill work as in any field. */
export function CodeInput({ label, value, isInvalid, onChange, onSubmit }: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, SIGN_IN_CODE_LENGTH - 1) : null;

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === activeIndex && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            {index === activeIndex && !value[index] ? (
              <View style={styles.caret} />
            ) : (
              <Text variant="title" maxFontSizeMultiplier={1}>
                {value[index]}
              </Text>
            )}
          </View>
        ))}
      </View>
      <TextInput
        accessibilityLabel={label}
        value={value}
        onChangeText={(text) => onChange(normaliseSignInCode(text))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  active: { borderWidth: 2, borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.accent}` },
  invalid: { borderColor: colors.error, boxShadow: 'none' },
  caret: { width: 2, height: 26, backgroundColor: colors.primary },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: {
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
