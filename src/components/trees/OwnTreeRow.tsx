import { View } from 'react-native';

import { Card, Icon, type IconName, Tag, Text } from '@/components/base';
import { createStyles, type Tone, useHasLargeText } from '@/styles';

import { TreePhoto } from './TreePhoto';

export interface OwnTreeTag {
  label: string;
  icon: IconName;
  tone: Tone;
}

interface OwnTreeRowProps {
  tree: { photoKey: string | null; speciesTaxonId: string | null };
  name: string;
  caption: string;
  tag?: OwnTreeTag;
  onPress: () => void;
}

export function OwnTreeRow({ tree, name, caption, tag, onPress }: OwnTreeRowProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Card
      padding="sm"
      accessibilityLabel={[name, caption, tag?.label].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, hasLargeText && styles.stacked]}
    >
      <TreePhoto
        isThumbnail
        photoKey={tree.photoKey}
        speciesTaxonId={tree.speciesTaxonId}
        style={styles.photo}
      />
      <View style={!hasLargeText && styles.texts}>
        <Text variant="subtitle">{name}</Text>
        <Text variant="caption">{caption}</Text>
        {tag && <Tag {...tag} style={styles.tag} />}
      </View>
      {!hasLargeText && <Icon name="chevron-right" color="muted" />}
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  photo: { width: 72, height: 72, borderRadius: radii.control },
  texts: { flex: 1 },
  tag: { marginTop: spacing.xs, paddingVertical: 2 },
}));
