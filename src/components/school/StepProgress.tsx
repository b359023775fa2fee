import { View } from 'react-native';

import { Text } from '@/components/base';
import { createStyles } from '@/styles';

interface StepProgressProps {
  label: string;
  stepIndex: number;
  stepCount: number;
}

export function StepProgress({ label, stepIndex, stepCount }: StepProgressProps) {
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <View style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
      <Text variant="overline" aria-live="polite">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  progress: { gap: spacing.sm },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.round, backgroundColor: colors.track },
  reached: { backgroundColor: colors.primary },
}));
