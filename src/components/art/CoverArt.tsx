import { StyleSheet, View } from 'react-native';

import type { SvgAsset } from './types';

const ASPECT_RATIO_BY_ANCHOR = { top: 'xMidYMin slice', bottom: 'xMidYMax slice' };

export type CoverArtProps = {
  asset: SvgAsset;
  /** The edge that stays visible when the drawing is cropped vertically. */
  anchor?: keyof typeof ASPECT_RATIO_BY_ANCHOR;
};

/** Scales `asset` to cover the parent view and crops the overflow. */
export function CoverArt({ asset: Asset, anchor = 'bottom' }: CoverArtProps) {
  return (
    <View aria-hidden style={styles.cover}>
      <Asset width="100%" height="100%" preserveAspectRatio={ASPECT_RATIO_BY_ANCHOR[anchor]} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
