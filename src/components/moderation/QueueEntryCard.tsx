import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QueueEntry } from '@/api/moderation';
import { Card, Tag } from '@/components/base';
import { useModeratedItem } from '@/hooks/moderation/useModeratedItem';
import { createStyles } from '@/styles';

import { DecisionButtons } from './DecisionButtons';
import { DuplicateComparison } from './DuplicateComparison';
import { FLAG_REASON_ICONS } from './flagReasons';
import { ItemPreview } from './ItemPreview';

export function QueueEntryCard({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const { item, flags, duplicate } = entry;
  const { title, byline } = useModeratedItem(item);

  return (
    <Card padding="ms" accessibilityLabel={`${title}, ${byline}`} style={styles.card}>
      {duplicate ? (
        <DuplicateComparison tree={item} original={duplicate.original} />
      ) : (
        <ItemPreview item={item} />
      )}
      {(duplicate || flags.length > 0) && (
        <View style={styles.tags}>
          {duplicate && (
            <Tag
              label={t('queue.apart', { distance: duplicate.distanceMetres })}
              icon="map-marker-distance"
              tone="info"
            />
          )}
          {flags.map(({ reason, flagCount }) => (
            <Tag
              key={reason}
              label={`${t(`reasons.${reason}.title`)} · ${flagCount}`}
              icon={FLAG_REASON_ICONS[reason]}
              tone="report"
            />
          ))}
          {item.isHidden && <Tag label={t('queue.hidden')} icon="eye-off-outline" tone="neutral" />}
        </View>
      )}
      {/* The list recycles cards, and a pending decision must not pass to another item. */}
      <DecisionButtons key={item.id} entry={entry} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.ms },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
