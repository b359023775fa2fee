import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AtlasKind } from '@/api/atlas';
import { Notice, SectionHeader } from '@/components/base';
import { BinPicture } from '@/games/waste/BinPicture';
import type { WasteBin } from '@/games/waste/types';
import { spacing } from '@/styles';

import { AtlasTile } from './AtlasTile';

/** Includes the gap. The longest unbreakable name fits it at font scale 1. */
const MIN_COLUMN_WIDTH = 89;

interface AtlasBinSectionProps {
  bin: WasteBin;
  kinds: AtlasKind[];
  selectedKindId: number | null;
  onToggleKind: (kindId: number) => void;
}

function splitIntoRows(kinds: AtlasKind[], columnCount: number): AtlasKind[][] {
  return Array.from({ length: Math.ceil(kinds.length / columnCount) }, (_, rowIndex) =>
    kinds.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

function KindTip({ kind }: { kind: AtlasKind }) {
  const { t } = useTranslation('quiz');
  return (
    <View role="alert">
      {kind.firstAt === null ? (
        <Notice icon="lock-outline" message={t('atlas.lockedHint')} />
      ) : (
        <Notice
          icon="lightbulb-on-outline"
          tone="reward"
          title={t(`waste.kinds.${kind.slug}.name`)}
          message={t(`waste.kinds.${kind.slug}.tip`)}
        />
      )}
    </View>
  );
}

/** The selected kind's tip opens below its row. */
export function AtlasBinSection(props: AtlasBinSectionProps) {
  const { bin, kinds, selectedKindId, onToggleKind } = props;
  const { t } = useTranslation('quiz');
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor((width - spacing.md) / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.max(2, fittingColumnCount);
  const foundCount = kinds.filter((kind) => kind.firstAt !== null).length;
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <BinPicture bin={bin} width={26} />
        <View style={styles.title}>
          <SectionHeader
            variant="subtitle"
            title={t(`waste.bins.${bin}`)}
            detail={t('atlas.countOfTotal', { found: foundCount, total: kinds.length })}
          />
        </View>
      </View>
      {splitIntoRows(kinds, columnCount).map((rowKinds, rowIndex) => {
        const selectedKind = rowKinds.find((kind) => kind.id === selectedKindId);
        return (
          <Fragment key={rowIndex}>
            <View style={styles.row}>
              {rowKinds.map((kind) => (
                <View key={kind.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                  <AtlasTile
                    kind={kind}
                    isSelected={kind === selectedKind}
                    onPress={() => onToggleKind(kind.id)}
                  />
                </View>
              ))}
            </View>
            {selectedKind && <KindTip kind={selectedKind} />}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  row: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  cell: { paddingHorizontal: spacing.xs },
});
