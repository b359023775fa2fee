import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RunResult } from '@/api/games';
import type { Schemas } from '@/api/types';
import { EitCoin } from '@/components/art';
import { Card, Icon, Notice, Text } from '@/components/base';
import { WasteKindPicture } from '@/games/waste/WasteKindPicture';
import { useFormat } from '@/hooks';
import { useCountUp } from '@/hooks/games/useCountUp';
import { createStyles } from '@/styles';

import { DailyRewardNotice } from './DailyRewardNotice';

const MAX_PICTURE_COUNT = 3;

interface ResultDetailsProps {
  result: RunResult;
  isChallenge: boolean;
}

/** What a run earned: EIT, the position on today's leaderboard and atlas entries. */
export function ResultDetails({ result, isChallenge }: ResultDetailsProps) {
  const { t } = useTranslation('games');
  const { formatOrdinal } = useFormat();
  const styles = useStyles();
  const navigation = useNavigation();
  const { game, award, dailyPosition, newWasteKinds } = result;
  const openLeaderboard = () =>
    navigation.navigate(
      'Tabs',
      { screen: 'Community', params: { segment: 'leaderboards', board: game } },
      { pop: true },
    );

  return (
    <>
      {(award || dailyPosition) && (
        <View style={styles.row}>
          {award && <AwardTile award={award} />}
          {dailyPosition && (
            <ResultTile
              icon={<Icon name="podium" size={26} color="primary" />}
              value={formatOrdinal(dailyPosition.position)}
              label={t('result.players', { count: dailyPosition.playerCount })}
              onPress={openLeaderboard}
            />
          )}
        </View>
      )}
      {award?.outcome === 'dailyLimit' && (
        <Notice tone="reward" message={t('result.limitReached')} />
      )}
      {newWasteKinds.length > 0 && <AtlasCard result={result} />}
      {game === 'flight' && dailyPosition && <DailyRewardNotice />}
      {!dailyPosition && (
        <Notice message={t(isChallenge ? 'result.unrankedChallenge' : 'result.unrankedLate')} />
      )}
    </>
  );
}

interface ResultTileProps {
  icon: ReactNode;
  value: string;
  label: string;
  accessibilityLabel?: string;
  isReward?: boolean;
  onPress?: () => void;
}

function ResultTile({
  icon,
  value,
  label,
  accessibilityLabel,
  isReward,
  onPress,
}: ResultTileProps) {
  const styles = useStyles();
  const color = isReward ? 'rewardText' : undefined;
  return (
    <Card
      padding="ms"
      accessibilityLabel={accessibilityLabel ?? `${value} ${label}`}
      onPress={onPress}
      style={[styles.tile, isReward && styles.rewardTile]}
    >
      <View style={styles.row}>
        {icon}
        <Text variant="title" color={color}>
          {value}
        </Text>
      </View>
      <Text variant="caption" color={color} align="center">
        {label}
      </Text>
    </Card>
  );
}

function AwardTile({ award: { amount, baseAmount, boostPct } }: { award: Schemas['Award'] }) {
  const { t } = useTranslation(['games', 'common']);
  const shownAmount = useCountUp(amount);
  const isBoosted = boostPct > 0 && baseAmount > 0;
  return (
    <ResultTile
      isReward
      icon={<EitCoin size={28} />}
      value={`+${shownAmount}`}
      label={isBoosted ? t('result.boost', { baseAmount, boostPct }) : t('result.earned')}
      accessibilityLabel={t('common:eitGain', { amount })}
    />
  );
}

function AtlasCard({ result: { newWasteKinds, atlas } }: { result: RunResult }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const navigation = useNavigation();
  const title = t('result.newInAtlas');
  const progress = t('valley.atlasProgress', atlas);
  return (
    <Card
      padding="ms"
      accessibilityLabel={`${title}, ${progress}`}
      onPress={() => navigation.navigate('WasteAtlas')}
      style={styles.atlasCard}
    >
      <View style={styles.atlasTexts}>
        <Text variant="button">{title}</Text>
        <Text variant="caption">{progress}</Text>
      </View>
      {newWasteKinds.slice(0, MAX_PICTURE_COUNT).map((slug) => (
        <View key={slug} style={styles.picture}>
          <WasteKindPicture slug={slug} size={30} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tile: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  rewardTile: { borderColor: colors.reward, backgroundColor: colors.rewardTint },
  atlasCard: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  atlasTexts: { flex: 1, paddingLeft: spacing.xs },
  picture: { padding: 7, borderRadius: radii.control, backgroundColor: colors.inset },
}));
