import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Notice, Screen, Text } from '@/components/base';
import { useErrorMessage } from '@/hooks';
import type { ItemFormState } from '@/hooks/forms/useItemForm';
import { createStyles } from '@/styles';

import type { ItemFormContext } from './ItemDraftLoader';

interface ItemFormLayoutProps<Fields> {
  context: ItemFormContext<Fields>;
  itemForm: ItemFormState;
  submitLabel: string;
  eitAmount: number | undefined;
  /** True once the user has tried to submit. */
  isSubmitted: boolean;
  hasFieldErrors: boolean;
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
  onSubmit,
  children,
}: ItemFormLayoutProps<Fields>) {
  const { t } = useTranslation('queue');
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const isIncomplete = isSubmitted && (hasFieldErrors || !photoUri || status !== 'ready');

  return (
    <Screen
      title={title}
      leading="close"
      footer={
        <>
          {/* The field with the error can be scrolled out of view. */}
          {isIncomplete && (
            <Text role="alert" variant="captionStrong" color="error" align="center">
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
          <Button variant="link" size="small" label={t('form.startOver')} onPress={resetForm} />
        </View>
      )}
      {children}
      <View style={styles.hint}>
        <Icon name="cloud-check-outline" size={18} color="muted" />
        <Text variant="caption" style={styles.hintText}>
          {t('form.offlineHint')}
        </Text>
      </View>
    </Screen>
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
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: 'auto',
    marginBottom: -spacing.ms,
  },
  hintText: { flexShrink: 1 },
}));
