import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Report } from '@/api/reports';
import type { IconName } from '@/components/base';
import { MissionCard } from '@/components/details/MissionCard';
import { createStyles, type Tone, tones, useTheme } from '@/styles';

type ReportStatus = Report['status'];

const STEPS: ReportStatus[] = ['open', 'verified', 'resolved'];
const APPEARANCES: Record<ReportStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'clock-outline', tone: 'report' },
  verified: { icon: 'check-decagram-outline', tone: 'report' },
  resolved: { icon: 'check-all', tone: 'primary' },
  rejected: { icon: 'close-circle-outline', tone: 'neutral' },
};

export function ReportMission({ status }: { status: ReportStatus }) {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
  const styles = useStyles();
  const stepIndex = STEPS.indexOf(status);
  const reachedStyle = { backgroundColor: colors[tones[APPEARANCES[status].tone].fill] };

  return (
    <MissionCard
      {...APPEARANCES[status]}
      title={t(`status.${status}.title`)}
      description={t(`status.${status}.description`)}
    >
      {stepIndex >= 0 && (
        <View
          accessible
          role="img"
          accessibilityLabel={t('stepLabel', { step: stepIndex + 1, stepCount: STEPS.length })}
          style={styles.steps}
        >
          {STEPS.map((step, index) => (
            <View key={step} style={[styles.step, index <= stepIndex && reachedStyle]} />
          ))}
        </View>
      )}
    </MissionCard>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 6, borderRadius: radii.round, backgroundColor: colors.track },
}));
