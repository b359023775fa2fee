import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ConfirmOptions } from '@/feedback/overlayStore';
import { createStyles } from '@/styles';

import { Button } from './Button';
import { Text } from './Text';

interface ConfirmDialogProps {
  options: ConfirmOptions;
  onAnswer: (isConfirmed: boolean) => void;
}

interface DialogLayerProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * On iOS the layer is a plain view. An answer can close the sheet under the dialog, and UIKit
 * ignores the dismissal of a modal while one above it is still being dismissed.
 */
function DialogLayer({ title, onDismiss, children }: DialogLayerProps) {
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  if (Platform.OS === 'ios') {
    return (
      <View
        aria-modal
        accessibilityLabel={title}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      accessibilityLabel={title}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}

export function ConfirmDialog({ options, onAnswer }: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <DialogLayer title={options.title} onDismiss={() => onAnswer(false)}>
      <View style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.dialog}>
          <ScrollView style={styles.scroller} contentContainerStyle={styles.texts}>
            <Text role="heading" variant="section">
              {options.title}
            </Text>
            {options.message ? (
              <Text color="muted" maxFontSizeMultiplier={1.75}>
                {options.message}
              </Text>
            ) : null}
          </ScrollView>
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
      </View>
    </DialogLayer>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.scrim,
  },
  scroller: { flexGrow: 0 },
  texts: { gap: spacing.sm },
  dialog: {
    flexShrink: 1,
    marginVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    width: '100%',
    maxWidth: 350,
    gap: spacing.sm,
    padding: 20,
    borderRadius: radii.hero,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  confirmButton: { marginTop: spacing.ms },
}));
