import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AtlasBinSection } from '@/components/atlas/AtlasBinSection';
import { AtlasProgressCard } from '@/components/atlas/AtlasProgressCard';
import { Button, Notice, QueryState, Screen, SkeletonList } from '@/components/base';
import { WASTE_BINS } from '@/games/waste/bins';
import { usePullToRefresh } from '@/hooks';
import { useAtlasKindsQuery } from '@/hooks/atlas/useAtlasKindsQuery';
import type { RootScreenProps } from '@/navigation/types';

export function WasteAtlasScreen({ navigation }: RootScreenProps<'WasteAtlas'>) {
  const { t } = useTranslation('quiz');
  const kindsQuery = useAtlasKindsQuery();
  const pullToRefresh = usePullToRefresh(kindsQuery.refetch);
  const [selectedKindId, setSelectedKindId] = useState<number | null>(null);
  const foundCount = kindsQuery.data?.filter((kind) => kind.firstAt !== null).length ?? 0;
  const hasLockedKinds = foundCount < (kindsQuery.data?.length ?? 0);

  return (
    <Screen
      title={t('atlas.title')}
      {...pullToRefresh}
      footer={
        hasLockedKinds && (
          <Button
            label={t(foundCount === 0 ? 'atlas.playFirst' : 'atlas.play')}
            icon="play"
            onPress={() => navigation.popTo('Game', { game: 'waste' })}
          />
        )
      }
    >
      <QueryState query={kindsQuery} skeleton={<SkeletonList rowCount={6} rowHeight={88} />}>
        {(kinds) => (
          <>
            <AtlasProgressCard foundCount={foundCount} kindCount={kinds.length} />
            {WASTE_BINS.map((bin) => (
              <AtlasBinSection
                key={bin}
                bin={bin}
                kinds={kinds.filter((kind) => kind.bin === bin)}
                selectedKindId={selectedKindId}
                onToggleKind={(id) => setSelectedKindId(id === selectedKindId ? null : id)}
              />
            ))}
            <Notice message={t('atlas.localRules')} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
