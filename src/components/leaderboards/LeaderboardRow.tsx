import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LeaderboardEntry } from '@/api/leaderboards';
import { Avatar } from '@/components/art';
import { Text } from '@/components/base';
import { useFormat, useSession, useUserName } from '@/hooks';
import { createStyles } from '@/styles';

interface LeaderboardRowProps {
  entry: LeaderboardEntry;
  formatScore: (score: number) => string;
  /** Replaces the rank's name below the user's name. */
  detail?: string;
}

export function LeaderboardRow({ entry, formatScore, detail }: LeaderboardRowProps) {
  const { t } = useTranslation(['community', 'progress']);
  const styles = useStyles();
  const getUserName = useUserName();
  const { formatNumber } = useFormat();
  const isOwn = useSession().user.id === entry.user.id;
  const displayName = getUserName(entry.user);
  const name = isOwn ? t('ownName', { name: displayName }) : displayName;
  const subtitle = detail ?? t(`progress:ranks.${entry.rank}`);
  const label = t('leaderboards.entryLabel', {
    position: entry.position,
    name,
    score: formatScore(entry.score),
  });

  return (
    <View accessible role="group" accessibilityLabel={`${label}, ${subtitle}`} style={styles.row}>
      <Text
        variant="button"
        color="muted"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.position}
      >
        {formatNumber(entry.position)}
      </Text>
      <Avatar userId={entry.user.id} size={38} />
      <View style={styles.texts}>
        <Text variant="button" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {name}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {subtitle}
        </Text>
      </View>
      <Text variant="button" maxFontSizeMultiplier={1.3}>
        {formatNumber(entry.score)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
    paddingLeft: 10,
    paddingRight: spacing.md,
  },
  position: { minWidth: 26 },
  texts: { flex: 1 },
}));
