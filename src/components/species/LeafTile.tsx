import { View } from 'react-native';

import type { Species } from '@/api/species';
import { LeafDrawing } from '@/components/art';
import { Icon } from '@/components/base';
import { createStyles } from '@/styles';

interface LeafTileProps {
  /** Undefined until the catalogue has loaded. */
  species: Species | undefined;
  size?: number;
  isOnTint?: boolean;
}

export function LeafTile({ species, size = 56, isOnTint = false }: LeafTileProps) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isOnTint && styles.onTint, { width: size, height: size }]}>
      {species ? (
        <LeafDrawing leafType={species.leafType} size={size - 6} />
      ) : (
        <Icon name="leaf" color="primary" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  onTint: { backgroundColor: colors.surface },
}));
