import { useTranslation } from 'react-i18next';

import type { Decision } from '@/api/moderation';
import { EmptyState, IconBadge, ListRow, PagedList, Screen } from '@/components/base';
import { DECISION_ICONS, isDestructiveAction } from '@/components/moderation/decisionActions';
import { useFormat } from '@/hooks';
import { useDecisionsQuery } from '@/hooks/moderation/moderationQueries';
import { useOpenItem } from '@/hooks/useOpenItem';

function DecisionRow({ decision }: { decision: Decision }) {
  const { t } = useTranslation('moderation');
  const { formatRelativeTime } = useFormat();
  const openItem = useOpenItem();
  const { action, itemType, itemId, moderator, createdAt } = decision;
  const moderatorName = moderator?.displayName ?? t('decisions.formerModerator');
  const hasScreen = action !== 'remove' && itemType !== 'story';
  return (
    <ListRow
      leading={
        <IconBadge
          icon={DECISION_ICONS[action]}
          tone={isDestructiveAction(action) ? 'error' : 'primary'}
        />
      }
      title={t(`outcomes.${action}`, { item: t(`itemTypes.${itemType}`) })}
      subtitle={`${moderatorName} · ${formatRelativeTime(createdAt)}`}
      onPress={hasScreen ? () => openItem(itemType, itemId) : undefined}
    />
  );
}

export function DecisionsScreen() {
  const { t } = useTranslation('moderation');
  const decisionsQuery = useDecisionsQuery();
  return (
    <Screen title={t('decisions.title')} isScrollable={false} hasPadding={false}>
      <PagedList
        isGrouped
        query={decisionsQuery}
        keyExtractor={(decision) => decision.id}
        renderItem={({ item }) => <DecisionRow decision={item} />}
        empty={
          <EmptyState
            illustration="moderation"
            title={t('decisions.emptyTitle')}
            message={t('decisions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
