/** The frames of collectible cards. `frame` is a diagonal gradient. */
const lightRarityColors = {
  common: { frame: ['#66BB6A', '#43A047', '#2E7D32'], plate: '#EEF6EB', badge: '#2E7D32' },
  uncommon: {
    frame: ['#DCE9F7', '#7F9FC8', '#CADBF0', '#5F84B5'],
    plate: '#EAF1FA',
    badge: '#2F5585',
  },
  rare: {
    frame: ['#FFE08A', '#F2A516', '#FFE9A8', '#E59500', '#FFD66B'],
    plate: '#FFF6DA',
    badge: '#7B5A00',
  },
};

const darkRarityColors: typeof lightRarityColors = {
  common: { ...lightRarityColors.common, plate: '#1F2D23' },
  uncommon: { ...lightRarityColors.uncommon, plate: '#1C2838' },
  rare: { ...lightRarityColors.rare, plate: '#342A11' },
};

export const rarityColors = { light: lightRarityColors, dark: darkRarityColors };
export const FOIL_SHEEN_COLOR = 'rgba(255, 255, 255, 0.28)';
