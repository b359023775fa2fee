import { useWindowDimensions, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/art';
import { createStyles } from '@/styles';

import { Button, type ButtonAction } from './Button';
import { Text } from './Text';

/** On a shorter screen the full-size picture would push the action out of view. */
const MIN_FULL_SIZE_HEIGHT = 700;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction;
  /** A smaller picture, for a state inside a card or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({ illustration, title, message, action, isCompact }: EmptyStateProps) {
  const styles = useStyles();
  const isShortScreen = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  return (
    <View style={styles.container}>
      <Illustration name={illustration} size={isCompact || isShortScreen ? 104 : 168} />
      <Text role="heading" variant={isCompact ? 'subtitle' : 'section'} align="center">
        {title}
      </Text>
      {message ? (
        <Text variant={isCompact ? 'caption' : 'body'} color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && (
        <Button {...action} size={isCompact ? 'small' : 'regular'} style={styles.action} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
}));
