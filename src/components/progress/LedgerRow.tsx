import { useTranslation } from 'react-i18next';

import type { LedgerEntry } from '@/api/progress';
import { IconBadge, type IconName, ListRow, Text } from '@/components/base';
import { useFormat } from '@/hooks';
import { useAwardDescription } from '@/hooks/progress/useAwardDescription';
import type { Tone } from '@/styles';

const ACTIVITY_BADGES: Record<LedgerEntry['activity'], { icon: IconName; tone: Tone }> = {
  scan: { icon: 'camera', tone: 'primary' },
  report: { icon: 'alert', tone: 'report' },
  plant: { icon: 'sprout', tone: 'planting' },
  waste: { icon: 'recycle', tone: 'info' },
  leaf: { icon: 'leaf-maple', tone: 'info' },
  size: { icon: 'ruler', tone: 'info' },
  dailyTop5: { icon: 'trophy', tone: 'reward' },
};
const REVERSAL_BADGE = { icon: 'undo', tone: 'error' } as const;

export function LedgerRow({ entry }: { entry: LedgerEntry }) {
  const { t } = useTranslation('progress');
  const { formatDate, formatTime } = useFormat();
  const { title, explanation } = useAwardDescription()(entry);
  const isReversal = entry.reason === 'reversal';

  return (
    <ListRow
      leading={<IconBadge {...(isReversal ? REVERSAL_BADGE : ACTIVITY_BADGES[entry.activity])} />}
      title={title}
      subtitle={`${explanation}\n${formatDate(entry.createdAt)}, ${formatTime(entry.createdAt)}`}
      trailing={
        <Text
          variant="subtitle"
          color={isReversal ? 'error' : 'rewardText'}
          maxFontSizeMultiplier={1.4}
        >
          {t(isReversal ? 'history.loss' : 'history.gain', { amount: Math.abs(entry.amount) })}
        </Text>
      }
    />
  );
}
