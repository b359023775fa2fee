import aspectRatios from '@assets/games/size/aspectRatios.json';

import { SIZE_PICTURES, type SizePictureName } from './sizePictures';

export interface Size {
  width: number;
  height: number;
}

export interface StageLayout {
  /** The space for both pictures, in dp. */
  available: Size;
  /** The reference's column is at least this wide, for its caption. */
  minReferenceWidth: number;
  referenceMm: Size;
  /** From `getProportions`. */
  subjectProportions: Size;
}

/** The picture's width and height when its measured side is 1. */
export function getProportions(name: SizePictureName): Size {
  const aspectRatio = aspectRatios[name];
  return SIZE_PICTURES[name].measuredSide === 'width'
    ? { width: 1, height: 1 / aspectRatio }
    : { width: aspectRatio, height: 1 };
}

export function scaleSize({ width, height }: Size, factor: number): Size {
  'worklet';
  return { width: width * factor, height: height * factor };
}

/** The largest scale, in dp per mm, at which the reference and the subject fit side by side. */
export function getFittingScale(layout: StageLayout, subjectSizeMm: number): number {
  'worklet';
  const { available, minReferenceWidth, referenceMm } = layout;
  const subjectMm = scaleSize(layout.subjectProportions, subjectSizeMm);
  const scale = Math.min(
    available.height / Math.max(subjectMm.height, referenceMm.height),
    available.width / (subjectMm.width + referenceMm.width),
    (available.width - minReferenceWidth) / subjectMm.width,
  );
  return Math.max(0, scale);
}
