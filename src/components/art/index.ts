export { Avatar } from './Avatar';
export { EitCoin } from './EitCoin';
export { FluentEmoji, type FluentEmojiIcon } from './FluentEmoji';
export { Illustration, type IllustrationName } from './Illustration';
export { LeafDrawing } from './LeafDrawing';
export { Logo } from './Logo';
export { MissionBadge } from './MissionBadge';
export {
  getTreePinImageName,
  PIN_IMAGE_ANCHOR,
  PIN_IMAGE_SIZE,
  PIN_IMAGES,
  type PinImageName,
} from './pinImages';
export { RankBadge } from './RankBadge';
export { Scene, type SceneName } from './Scene';
export { TreePortrait } from './TreePortrait';
export type { CrownForm, LeafType, Rank } from './types';
