import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice, Text } from '@/components/base';
import { LearningCards } from '@/components/games/LearningCards';
import { OwnChallengeList } from '@/components/games/OwnChallengeList';
import { LANDSCAPE_SIZE, ValleyMap } from '@/components/games/ValleyMap';
import { useErrorMessage, useFormat, useIsOnline, useRefetchOnFocus } from '@/hooks';
import { useGamesSummaryQuery } from '@/hooks/games/useGamesSummaryQuery';
import type { TabScreenProps } from '@/navigation/types';
import { createStyles, spacing } from '@/styles';

/** The bottom of the landscape that the sheet covers, in the landscape's coordinates. */
const SHEET_OVERLAP = 46;

export function ValleyScreen({ navigation }: TabScreenProps<'Games'>) {
  const { t } = useTranslation(['games', 'common']);
  const { formatTime } = useFormat();
  const getErrorMessage = useErrorMessage();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isOnline = useIsOnline();
  const { data: summary, error, isLoading, refetch } = useGamesSummaryQuery();
  const sheetOverlap = (SHEET_OVERLAP * width) / LANDSCAPE_SIZE.width;

  useRefetchOnFocus(refetch);

  return (
    <ScrollView bounces={false} style={styles.screen}>
      <View style={[styles.titles, { top: insets.top + spacing.ms }]}>
        <Text role="heading" variant="title">
          {t('valley.title')}
        </Text>
        {(summary || !isOnline) && (
          <Text variant="caption" color="heading" maxFontSizeMultiplier={1.3}>
            {summary && isOnline
              ? t('valley.resetsAt', { time: formatTime(summary.resetsAt) })
              : t('valley.offline')}
          </Text>
        )}
      </View>
      <ValleyMap
        width={width}
        games={summary?.games}
        isLoading={isLoading}
        onOpenGame={(game) => navigation.navigate('Game', { game })}
      />
      <View style={[styles.sheet, { marginTop: -sheetOverlap }]}>
        {error && isOnline && (
          <Notice
            tone="error"
            icon="alert-circle-outline"
            message={getErrorMessage(error)}
            action={{ label: t('common:retry'), icon: 'refresh', onPress: () => void refetch() }}
          />
        )}
        <LearningCards summary={summary} />
        {summary && <OwnChallengeList challenges={summary.challenges} />}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  titles: { position: 'absolute', left: spacing.md, right: spacing.md, zIndex: 1 },
  sheet: {
    gap: spacing.ms,
    padding: spacing.md,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
}));
