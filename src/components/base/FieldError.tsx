import { View } from 'react-native';

import { createStyles } from '@/styles';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }) {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color="error" />
      <Text variant="captionStrong" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
}));
