import { useTranslation } from 'react-i18next';

import type { Progress } from '@/api/progress';
import { RankBadge } from '@/components/art';
import { Icon, ListGroup, ListRow, Sheet, Tag, Text } from '@/components/base';
import { createStyles } from '@/styles';

interface RanksSheetProps {
  progress: Progress;
  isVisible: boolean;
  onClose: () => void;
}

export function RanksSheet({ progress, isVisible, onClose }: RanksSheetProps) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  return (
    <Sheet isVisible={isVisible} title={t('ranksTitle')} onClose={onClose}>
      <Text variant="caption">{t('ranksExplanation')}</Text>
      <ListGroup>
        {progress.ranks.map(({ id, number, minPoints }) => {
          const isLocked = number > progress.rank.number;
          return (
            <ListRow
              key={id}
              leading={<RankBadge rank={id} size={52} style={isLocked && styles.locked} />}
              title={t(`ranks.${id}`)}
              subtitle={t('points', { count: minPoints })}
              trailing={
                id === progress.rank.id ? (
                  <Tag label={t('currentRank')} tone="reward" style={styles.tag} />
                ) : (
                  <Icon
                    name={isLocked ? 'lock-outline' : 'check-circle'}
                    color={isLocked ? 'muted' : 'primary'}
                  />
                )
              }
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}

const useStyles = createStyles(() => ({ locked: { opacity: 0.45 }, tag: { alignSelf: 'center' } }));
