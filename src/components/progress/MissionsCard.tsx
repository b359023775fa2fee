import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MonthlyMission, Progress } from '@/api/progress';
import { Card, Icon, Text } from '@/components/base';
import { useFormat } from '@/hooks';
import { createStyles } from '@/styles';

import { isMissionDone, MissionRow } from './MissionRow';

const PREVIEW_COUNT = 2;

/** Unfinished missions sort first, and among them the one nearest to its target. */
function getPriority(mission: MonthlyMission): number {
  return isMissionDone(mission) ? -1 : mission.progress / mission.target;
}

export function MissionsCard({ missions }: { missions: Progress['missions'] }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const navigation = useNavigation();
  const title = t('missions.monthTitle', { month: useFormat().formatMonth(missions.month) });
  const status = missions.items.every(isMissionDone)
    ? t('missions.badgeEarned')
    : t('missions.daysLeft', { count: missions.daysLeft });
  const previewMissions = [...missions.items]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, PREVIEW_COUNT);

  return (
    <Card
      accessibilityLabel={`${title}, ${status}`}
      onPress={() => navigation.navigate('MonthlyMissions')}
      style={styles.card}
    >
      <View style={styles.header}>
        <Text variant="button" style={styles.title}>
          {title}
        </Text>
        <View style={styles.status}>
          <Text variant="caption">{status}</Text>
          <Icon name="chevron-right" color="muted" />
        </View>
      </View>
      {previewMissions.map((mission) => (
        <MissionRow key={mission.kind} mission={mission} />
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: 10, paddingVertical: spacing.ms },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  status: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
}));
