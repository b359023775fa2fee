import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DecisionAction, QueueEntry } from '@/api/moderation';
import { Button } from '@/components/base';
import { useConfirm } from '@/hooks';
import { useDecisionMutation } from '@/hooks/moderation/useDecisionMutation';
import { createStyles } from '@/styles';

import { DECISION_ICONS, isDestructiveAction } from './decisionActions';

export function DecisionButtons({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const confirm = useConfirm();
  const decision = useDecisionMutation(entry.item);

  function getLabel(action: DecisionAction): string {
    return entry.duplicate && (action === 'keep' || action === 'remove')
      ? t(`duplicateActions.${action}`)
      : t(`actions.${action}`);
  }

  async function submitDecision(action: DecisionAction) {
    const isConfirmed =
      !isDestructiveAction(action) ||
      (await confirm({
        title: t(`confirm.${action}.title`),
        message: t(`confirm.${action}.message`),
        confirmLabel: t(`actions.${action}`),
        isDestructive: true,
      }));
    if (isConfirmed) decision.mutate(action);
  }

  return (
    <View style={styles.buttons}>
      {entry.actions.map((action) => (
        <Button
          key={action}
          label={getLabel(action)}
          icon={DECISION_ICONS[action]}
          variant={isDestructiveAction(action) ? 'danger' : 'primary'}
          size="small"
          isLoading={decision.isPending && decision.variables === action}
          isDisabled={decision.isPending && decision.variables !== action}
          onPress={() => void submitDecision(action)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
