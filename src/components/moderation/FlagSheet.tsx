import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FlagReason, ItemType, PublicUser } from '@/api/moderation';
import { Button, OptionRow, Sheet, Text } from '@/components/base';
import { useUserName } from '@/hooks';
import { useConfirmedBlock } from '@/hooks/moderation/useBlocks';
import { useFlagMutation } from '@/hooks/moderation/useFlagMutation';
import { createStyles } from '@/styles';

import { FLAG_REASON_ICONS, FLAG_REASONS_BY_ITEM_TYPE } from './flagReasons';

interface FlagSheetProps {
  isVisible: boolean;
  itemType: ItemType;
  itemId: string;
  /** Adds the option to block this user. */
  author?: PublicUser | null;
  onClose: () => void;
}

/** The chosen reason outlasts a failed request, and is forgotten when the sheet closes. */
export function FlagSheet({ isVisible, ...props }: FlagSheetProps) {
  return isVisible ? <OpenFlagSheet {...props} /> : null;
}

function OpenFlagSheet({ itemType, itemId, author, onClose }: Omit<FlagSheetProps, 'isVisible'>) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const getUserName = useUserName();
  const flagging = useFlagMutation(itemType, itemId);
  const confirmBlock = useConfirmedBlock(onClose);
  const [selectedReason, setSelectedReason] = useState<FlagReason | null>(null);
  const title = t(`flag.titles.${itemType}`);

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('flag.send')}
          icon="flag"
          isDisabled={selectedReason === null}
          isLoading={flagging.isPending}
          onPress={() => selectedReason && flagging.mutate(selectedReason, { onSuccess: onClose })}
        />
      }
    >
      <Text variant="caption">{t('flag.explanation')}</Text>
      <View role="radiogroup" accessibilityLabel={title} style={styles.reasons}>
        {FLAG_REASONS_BY_ITEM_TYPE[itemType].map((reason) => (
          <OptionRow
            key={reason}
            icon={FLAG_REASON_ICONS[reason]}
            tone="report"
            title={t(`reasons.${reason}.title`)}
            description={t(`reasons.${reason}.description`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
      {author && (
        <Button
          label={t('blocks.blockUser', { name: getUserName(author) })}
          icon="account-cancel-outline"
          variant="danger"
          size="small"
          onPress={() => void confirmBlock(author)}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  reasons: { gap: spacing.sm },
}));
