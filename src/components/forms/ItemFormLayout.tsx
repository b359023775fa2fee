import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, type IconName, Notice, Screen, Text } from '@/components/base';
import { useConfirm, useErrorMessage } from '@/hooks';
import type { ItemFormState } from '@/hooks/forms/useItemForm';
import { createStyles } from '@/styles';

import type { ItemFormContext } from './ItemDraftLoader';

interface Hint {
  icon: IconName;
  message: string;
}

interface ItemFormLayoutProps<Fields> {
  context: ItemFormContext<Fields>;
  itemForm: ItemFormState;
  submitLabel: string;
  eitAmount: number | undefined;
  /** True once the user has tried to submit. */
  isSubmitted: boolean;
  hasFieldErrors: boolean;
  /** Shown below the fields. */
  hint?: Hint;
  onSubmit: () => void;
  children: ReactNode;
}

export function ItemFormLayout<Fields>({
  context: { title, draft, editedItem, resetForm },
  itemForm: { photoUri, status, isPreparingPhoto, isSubmitting },
  submitLabel,
  eitAmount,
  isSubmitted,
  hasFieldErrors,
  hint,
  onSubmit,
  children,
}: ItemFormLayoutProps<Fields>) {
  const { t } = useTranslation(['queue', 'common']);
  const styles = useStyles();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const isIncomplete = isSubmitted && (hasFieldErrors || !photoUri || status !== 'ready');

  async function confirmAndReset() {
    const isConfirmed = await confirm({
      title: t('form.discardDraft'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) await resetForm();
  }

  return (
    <Screen
      title={title}
      leading="close"
      footer={
        <>
          {/* The field with the error can be scrolled out of view. */}
          {isIncomplete && (
            <Text
              role="alert"
              variant="captionStrong"
              color="error"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {t('form.incomplete')}
            </Text>
          )}
          <Button
            label={editedItem ? t('form.sendAgain') : submitLabel}
            eitAmount={eitAmount}
            isLoading={isSubmitting}
            isDisabled={isPreparingPhoto}
            onPress={onSubmit}
          />
        </>
      }
    >
      {editedItem?.lastError && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={getErrorMessage(editedItem.lastError)}
        />
      )}
      {draft && (
        <View style={styles.draftRow}>
          <Icon name="history" size={18} color="muted" />
          <Text variant="caption" style={styles.draftText}>
            {t('form.draftRestored')}
          </Text>
          <Button
            variant="link"
            size="small"
            label={t('form.startOver')}
            onPress={confirmAndReset}
          />
        </View>
      )}
      {children}
      <View style={styles.hints}>
        {hint && <HintLine {...hint} />}
        <HintLine icon="cloud-check-outline" message={t('form.offlineHint')} />
      </View>
    </Screen>
  );
}

function HintLine({ icon, message }: Hint) {
  const styles = useStyles();
  return (
    <View style={styles.hint}>
      <Icon name={icon} size={18} color="muted" />
      <Text variant="caption" style={styles.hintText}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  draftRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.row,
    backgroundColor: colors.inset,
  },
  draftText: { flex: 1, minWidth: 120 },
  hints: { gap: spacing.xs, marginTop: 'auto', marginBottom: -spacing.xs },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  hintText: { flexShrink: 1 },
}));
