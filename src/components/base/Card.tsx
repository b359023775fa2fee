import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, type SpacingName, useTheme } from '@/styles';

import { Gradient } from './Gradient';
import { PressableScale } from './PressableScale';

type CardProps = {
  variant?: 'surface' | 'inset' | 'deep' | 'glass';
  padding?: SpacingName | 'none';
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
} & (
  | { onPress?: undefined; accessibilityLabel?: string }
  | { onPress: (() => void) | undefined; accessibilityLabel: string }
);

export function Card(props: CardProps) {
  const { variant = 'surface', padding = 'md', style, testID, children } = props;
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    styles[variant],
    padding !== 'none' && { padding: spacing[padding] },
    style,
  ];
  const content = (
    <>
      {variant === 'deep' && (
        <Gradient colors={[colors.deepGreen, colors.deepGreenLight]} direction="diagonal" />
      )}
      {children}
    </>
  );

  if (props.onPress) {
    const { accessibilityLabel, onPress } = props;
    return (
      <PressableScale
        accessibilityLabel={accessibilityLabel}
        onPress={() => onPress()}
        style={cardStyle}
        testID={testID}
      >
        {content}
      </PressableScale>
    );
  }
  return (
    <View
      role={props.accessibilityLabel ? 'group' : undefined}
      accessibilityLabel={props.accessibilityLabel}
      style={cardStyle}
      testID={testID}
    >
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    ...shadows.card,
  },
  inset: { backgroundColor: colors.inset },
  deep: { backgroundColor: colors.deepGreen },
  glass: {
    borderWidth: 1,
    borderColor: colors.glassRim,
    backgroundColor: colors.glass,
    borderRadius: radii.hero,
    ...shadows.floating,
  },
}));
