import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Progress } from '@/api/progress';
import { EitCoin } from '@/components/art';
import { ListGroup, ListRow, Sheet, StatTile, Text } from '@/components/base';
import { useFormat } from '@/hooks';
import { createStyles } from '@/styles';

/** At a larger font scale two tiles no longer fit side by side, and the row wraps. */
const MIN_TILE_WIDTH = 136;

export function ProgressTiles({ progress }: { progress: Progress }) {
  const { t } = useTranslation(['progress', 'friends']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const [isCo2Visible, setIsCo2Visible] = useState(false);
  const tileStyle = {
    flexBasis: '40%',
    minWidth: MIN_TILE_WIDTH * useWindowDimensions().fontScale,
  } as const;
  const co2 = t('co2.amount', { kilograms: progress.co2KgPerYear });

  return (
    <View style={styles.tiles}>
      <StatTile
        leading={<EitCoin size={38} />}
        value={formatNumber(progress.eitBalance)}
        label={t('balance')}
        onPress={() => navigation.navigate('EitHistory')}
        style={tileStyle}
      />
      <StatTile
        icon="molecule-co2"
        tone="planting"
        value={co2}
        label={t('co2.label')}
        onPress={() => setIsCo2Visible(true)}
        style={tileStyle}
      />
      <StatTile
        icon="leaf"
        value={formatNumber(progress.speciesCount)}
        label={t('species.title')}
        onPress={() => navigation.navigate('FoundSpecies')}
        style={tileStyle}
      />
      <StatTile
        icon="lightning-bolt"
        tone="report"
        value={t('friends:boost.value', { percentage: progress.boostPct })}
        label={t('friends:boost.title')}
        onPress={() => navigation.navigate('Friends')}
        style={tileStyle}
      />

      <Sheet isVisible={isCo2Visible} title={t('co2.title')} onClose={() => setIsCo2Visible(false)}>
        <Text color="muted">{t('co2.explanation', { kilograms: progress.co2KgPerTree })}</Text>
        <ListGroup>
          <ListRow
            icon="shield-check-outline"
            title={t('co2.guarded')}
            value={formatNumber(progress.guardedTreeCount)}
          />
          <ListRow
            icon="sprout-outline"
            title={t('co2.planted')}
            value={formatNumber(progress.plantingCount)}
          />
          <ListRow
            icon="molecule-co2"
            title={t('co2.total')}
            trailing={<Text variant="subtitle">{co2}</Text>}
          />
        </ListGroup>
      </Sheet>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
