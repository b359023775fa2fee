import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import type { ConfirmOptions } from '@/feedback/overlayStore';
import { createStyles } from '@/styles';

import { Button } from './Button';
import { Text } from './Text';

interface ConfirmDialogProps {
  options: ConfirmOptions;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({ options, onAnswer }: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      accessibilityLabel={options.title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.backdropContent}>
        <View style={styles.dialog}>
          <Text role="heading" variant="section">
            {options.title}
          </Text>
          {options.message ? <Text color="muted">{options.message}</Text> : null}
          <Button
            label={options.confirmLabel}
            variant={options.isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
            style={styles.confirmButton}
          />
          <Button
            label={options.cancelLabel ?? t('cancel')}
            variant="outline"
            onPress={() => onAnswer(false)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  backdrop: { backgroundColor: colors.scrim },
  backdropContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 2 * spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  confirmButton: { marginTop: spacing.ms },
}));
