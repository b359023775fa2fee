import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Progress } from '@/api/progress';
import { Scene } from '@/components/art';
import { Card, ProgressBar, Text } from '@/components/base';
import { useFormat } from '@/hooks';
import { createStyles } from '@/styles';

/** The user's own way to the next Rainforest tree or, for a non-member, into the Oasis. */
export function OasisCard({ progress: { oasis, rankPoints } }: { progress: Progress }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { formatCalendarDate } = useFormat();
  const { membership, requiredPoints, intervalWeeks } = oasis;

  const { title, detail, fraction } = membership
    ? {
        title: t('rainforest.nextTree', { count: membership.weeksLeft }),
        detail: t('rainforest.nextTreeDate', { date: formatCalendarDate(membership.nextTreeDate) }),
        fraction: 1 - membership.weeksLeft / intervalWeeks,
      }
    : {
        title: t('rainforest.pointsToJoin', { count: requiredPoints - rankPoints }),
        detail: t('rainforest.howToJoin', { requiredPoints }),
        fraction: rankPoints / requiredPoints,
      };

  return (
    <Card padding="none">
      <Scene name="rainforest" style={styles.scene} />
      <View style={styles.body}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        <ProgressBar value={fraction} height={10} accessibilityLabel={title} />
        <Text variant="caption">{`${detail} ${t('rainforest.explanation', { intervalWeeks })}`}</Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  scene: { width: '100%', aspectRatio: 358 / 190, maxHeight: 240 },
  body: { gap: spacing.sm, padding: spacing.md },
}));
