import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Progress } from '@/api/progress';
import { MissionBadge } from '@/components/art';
import { Card, QueryState, Screen, SectionHeader, SummaryCard, Text } from '@/components/base';
import { isMissionDone, MissionRow } from '@/components/progress/MissionRow';
import { useFormat } from '@/hooks';
import { useProgressQuery } from '@/hooks/progress/progressQueries';
import { createStyles } from '@/styles';

export function MonthlyMissionsScreen() {
  const { t } = useTranslation('progress');
  const progressQuery = useProgressQuery();
  return (
    <Screen title={t('missions.title')}>
      <QueryState query={progressQuery}>
        {({ missions }) => (
          <>
            <CurrentMissions missions={missions} />
            <EarnedBadges months={missions.badgeMonths} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function CurrentMissions({ missions }: { missions: Progress['missions'] }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const month = useFormat().formatMonth(missions.month);
  const doneCount = missions.items.filter(isMissionDone).length;
  const isComplete = doneCount === missions.items.length;

  return (
    <>
      <SummaryCard picture={<MissionBadge size={80} />}>
        <Text variant="overline" color="onDeepMuted">
          {t('missions.daysLeft', { count: missions.daysLeft })}
        </Text>
        <Text variant="section" color="onDeep">
          {isComplete
            ? t('missions.badgeEarned')
            : t('missions.doneCount', { doneCount, total: missions.items.length })}
        </Text>
        <Text variant="caption" color="onDeepMuted">
          {t(isComplete ? 'missions.completeMessage' : 'missions.goal', { month })}
        </Text>
      </SummaryCard>
      <Card style={styles.missions}>
        {missions.items.map((mission) => (
          <MissionRow key={mission.kind} mission={mission} pictureSize={48} />
        ))}
      </Card>
    </>
  );
}

function EarnedBadges({ months }: { months: readonly string[] }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const { formatMonth } = useFormat();

  return (
    <>
      <SectionHeader title={t('missions.badges')} />
      {months.length === 0 ? (
        <SummaryCard
          variant="inset"
          picture={<MissionBadge size={48} style={styles.lockedBadge} />}
        >
          <Text variant="caption">{t('missions.noBadges')}</Text>
        </SummaryCard>
      ) : (
        <View style={styles.badges}>
          {months.map((month) => (
            <Card key={month} padding="ms" style={styles.badge}>
              <MissionBadge size={64} />
              <Text variant="captionStrong">{formatMonth(month)}</Text>
              <Text variant="caption">{new Date(month).getUTCFullYear()}</Text>
            </Card>
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  missions: { gap: spacing.md },
  lockedBadge: { opacity: 0.45 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  badge: { minWidth: '31%', alignItems: 'center' },
}));
