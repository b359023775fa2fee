import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MonthlyMission } from '@/api/progress';
import { type CrownForm, TreePortrait } from '@/components/art';
import { Icon, ProgressBar, Text } from '@/components/base';
import { createStyles } from '@/styles';

const MISSION_TREES: Record<MonthlyMission['kind'], CrownForm> = {
  scan: 'cherry',
  protect: 'oak',
  plant: 'birch',
  lesson: 'maple',
};

export function isMissionDone({ progress, target }: MonthlyMission): boolean {
  return progress >= target;
}

export function MissionRow({
  mission,
  pictureSize = 34,
}: {
  mission: MonthlyMission;
  pictureSize?: number;
}) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const { kind, progress, target } = mission;
  const title = t(`missions.kinds.${kind}`, { count: target });

  return (
    <View style={styles.row}>
      <TreePortrait
        crownForm={MISSION_TREES[kind]}
        hasBackdrop
        size={pictureSize}
        style={styles.picture}
      />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text variant="captionStrong" style={styles.title}>
            {title}
          </Text>
          <View style={styles.count}>
            {isMissionDone(mission) && <Icon name="check-circle" size={16} color="primary" />}
            <Text variant="caption">
              {t('missions.progress', { progress: Math.min(progress, target), target })}
            </Text>
          </View>
        </View>
        <ProgressBar value={progress / target} accessibilityLabel={title} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  picture: { borderRadius: radii.sm },
  body: { flex: 1, gap: spacing.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
}));
