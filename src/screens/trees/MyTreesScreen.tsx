import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TreeRelation, TreeSummary } from '@/api/trees';
import {
  EmptyState,
  Notice,
  PagedList,
  Screen,
  SegmentedControl,
  SkeletonList,
} from '@/components/base';
import { OwnTreeRow, type OwnTreeTag } from '@/components/trees/OwnTreeRow';
import { useFormat, useScanAction } from '@/hooks';
import { useUnsentItems } from '@/hooks/queue';
import { useOwnPlantingsQuery, useOwnTreesQuery } from '@/hooks/trees/treeQueries';
import { useTreeName } from '@/hooks/trees/useTreeName';
import { spacing } from '@/styles';

const SEGMENTS = ['scanned', 'guarded', 'planted'] as const;
const ROW_HEIGHT = 90;

export function MyTreesScreen() {
  const { t } = useTranslation('trees');
  const navigation = useNavigation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('scanned');
  const unsentKind = { scanned: 'scan', guarded: null, planted: 'plant' }[segment];
  const unsentCount = useUnsentItems().filter(({ kind }) => kind === unsentKind).length;

  return (
    <Screen title={t('mine.title')} isScrollable={false} hasPadding={false}>
      <View style={{ gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.xs }}>
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`mine.${value}.label`) }))}
          value={segment}
          onChange={setSegment}
        />
        {unsentCount > 0 && (
          <Notice
            icon="cloud-upload-outline"
            message={t('mine.unsent', { count: unsentCount })}
            action={{
              label: t('mine.showUnsent'),
              onPress: () => navigation.navigate('WaitingToSend'),
            }}
          />
        )}
      </View>
      {segment === 'planted' ? <PlantingList /> : <TreeList key={segment} relation={segment} />}
    </Screen>
  );
}

function TreeList({ relation }: { relation: TreeRelation }) {
  const { t } = useTranslation('trees');
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const getTreeName = useTreeName();
  const query = useOwnTreesQuery(relation);

  const getTag = ({ status, speciesState, guardianId }: TreeSummary): OwnTreeTag | undefined => {
    if (status === 'flagged')
      return { label: t('mine.flagged'), icon: 'flag-outline', tone: 'report' };
    if (relation === 'guarded') return undefined;
    if (speciesState === 'suggested')
      return { label: t('mine.unconfirmed'), icon: 'help-circle-outline', tone: 'reward' };
    return guardianId
      ? { label: t('mine.guardedTag'), icon: 'shield-check', tone: 'primary' }
      : undefined;
  };
  const scanAction = useScanAction();
  const mapAction = {
    label: t('mine.guarded.action'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
  };

  return (
    <PagedList
      query={query}
      keyExtractor={({ id }) => id}
      skeleton={<SkeletonList rowHeight={ROW_HEIGHT} />}
      renderItem={({ item: tree }) => (
        <OwnTreeRow
          tree={tree}
          name={getTreeName(tree)}
          caption={t(`mine.${relation}.caption`, { date: formatDate(tree.createdAt) })}
          tag={getTag(tree)}
          onPress={() => navigation.navigate('TreeDetail', { treeId: tree.id })}
        />
      )}
      empty={
        <EmptyState
          illustration={relation === 'scanned' ? 'camera' : 'emptyMap'}
          title={t(`mine.${relation}.emptyTitle`)}
          message={t(`mine.${relation}.emptyMessage`)}
          action={relation === 'scanned' ? scanAction : mapAction}
        />
      }
    />
  );
}

function PlantingList() {
  const { t } = useTranslation('trees');
  const navigation = useNavigation();
  const { formatCalendarDate } = useFormat();
  const getTreeName = useTreeName();
  return (
    <PagedList
      query={useOwnPlantingsQuery()}
      keyExtractor={({ id }) => id}
      skeleton={<SkeletonList rowHeight={ROW_HEIGHT} />}
      renderItem={({ item: planting }) => (
        <OwnTreeRow
          tree={planting}
          name={getTreeName(planting)}
          caption={t('mine.planted.caption', { date: formatCalendarDate(planting.plantedOn) })}
          tag={
            planting.isHidden
              ? { label: t('mine.flagged'), icon: 'flag-outline', tone: 'report' }
              : undefined
          }
          onPress={() => navigation.navigate('PlantingDetail', { plantingId: planting.id })}
        />
      )}
      empty={
        <EmptyState
          illustration="planting"
          title={t('mine.planted.emptyTitle')}
          message={t('mine.planted.emptyMessage')}
          action={{
            label: t('mine.planted.action'),
            onPress: () => navigation.navigate('PlantForm'),
          }}
        />
      }
    />
  );
}
