import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ModeratedItem } from '@/api/moderation';
import { PressableScale, Text } from '@/components/base';
import { TreePhoto } from '@/components/trees/TreePhoto';
import { useModeratedItem } from '@/hooks/moderation/useModeratedItem';
import { createStyles } from '@/styles';

interface DuplicateComparisonProps {
  tree: ModeratedItem;
  original: ModeratedItem;
}

export function DuplicateComparison({ tree, original }: DuplicateComparisonProps) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const { title } = useModeratedItem(tree);
  return (
    <>
      <View>
        <Text variant="overline">{t('queue.possibleDuplicate')}</Text>
        <Text variant="subtitle">{title}</Text>
      </View>
      <View style={styles.columns}>
        <TreeColumn tree={tree} label={t('queue.newTree')} />
        <TreeColumn tree={original} label={t('queue.originalTree')} />
      </View>
    </>
  );
}

function TreeColumn({ tree, label }: { tree: ModeratedItem; label: string }) {
  const styles = useStyles();
  const { byline, openItem } = useModeratedItem(tree);
  return (
    <PressableScale
      accessibilityLabel={`${label}, ${byline}`}
      onPress={openItem}
      style={styles.column}
    >
      <TreePhoto
        photoKey={tree.photoKey}
        speciesTaxonId={tree.speciesTaxonId}
        style={styles.photo}
      />
      <Text variant="label">{label}</Text>
      <Text variant="caption">{byline}</Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  photo: { aspectRatio: 4 / 5, marginBottom: spacing.sm, borderRadius: radii.control },
}));
