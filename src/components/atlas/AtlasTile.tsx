import { useTranslation } from 'react-i18next';

import type { AtlasKind } from '@/api/atlas';
import { PressableScale, Text } from '@/components/base';
import { Picture } from '@/games/quiz/Picture';
import { WasteKindPicture } from '@/games/waste/WasteKindPicture';
import { createStyles } from '@/styles';

import { WASTE_KIND_SILHOUETTES } from './wasteKindSilhouettes';

const PICTURE_SIZE = 44;

interface AtlasTileProps {
  kind: AtlasKind;
  isSelected: boolean;
  onPress: () => void;
}

export function AtlasTile({ kind, isSelected, onPress }: AtlasTileProps) {
  const { t } = useTranslation('quiz');
  const styles = useStyles();
  const isFound = kind.firstAt !== null;
  const label = isFound ? t(`waste.kinds.${kind.slug}.name`) : t('atlas.locked');
  return (
    <PressableScale
      accessibilityLabel={label}
      aria-expanded={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, isFound && styles.found, isSelected && styles.selected]}
    >
      {isFound ? (
        <WasteKindPicture slug={kind.slug} size={PICTURE_SIZE} />
      ) : (
        <Picture source={WASTE_KIND_SILHOUETTES[kind.slug]} size={PICTURE_SIZE} />
      )}
      <Text
        variant={isFound ? 'small' : 'caption'}
        align="center"
        android_hyphenationFrequency="normal"
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.inset,
    borderRadius: radii.row,
    backgroundColor: colors.inset,
  },
  found: { borderColor: colors.border, backgroundColor: colors.surface },
  selected: { borderColor: colors.primary },
  label: {
    alignSelf: 'stretch',
    marginVertical: 'auto',
    paddingHorizontal: 3,
    fontSize: 12,
    letterSpacing: -0.3,
    lineHeight: 15,
  },
}));
