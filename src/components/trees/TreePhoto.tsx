import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { TreePortrait } from '@/components/art';
import { RemotePhoto } from '@/components/base';
import { useSpeciesCatalogue } from '@/hooks/species/useSpeciesCatalogue';

interface TreePhotoProps {
  photoKey?: string | null;
  speciesTaxonId?: string | null;
  isThumbnail?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** The tree's photo or, when it has none or the photo fails to load, its species' portrait. */
export function TreePhoto({ speciesTaxonId, ...photoProps }: TreePhotoProps) {
  const crownForm = useSpeciesCatalogue().getSpecies(speciesTaxonId)?.crownForm ?? null;
  return (
    <RemotePhoto
      {...photoProps}
      fallback={<TreePortrait crownForm={crownForm} hasBackdrop style={StyleSheet.absoluteFill} />}
    />
  );
}
