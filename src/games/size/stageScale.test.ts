import { SIZE_PICTURES, type SizePictureName } from './sizePictures';
import { getFittingScale, getProportions, scaleSize } from './stageScale';

const PICTURE_NAMES = Object.keys(SIZE_PICTURES) as SizePictureName[];

it('measures a whale along its width and a giraffe along its height', () => {
  expect([getProportions('blue-whale').width, getProportions('giraffe').height]).toEqual([1, 1]);
});

it.each([100, 1750, 100_000])('fits every picture of %i mm beside the reference', (sizeMm) => {
  for (const name of PICTURE_NAMES) {
    const layout = {
      available: { width: 260, height: 140 },
      minReferenceWidth: 92,
      referenceMm: scaleSize(getProportions('adult'), 1750),
      subjectProportions: getProportions(name),
    };

    const scale = getFittingScale(layout, sizeMm);

    const subject = scaleSize(layout.subjectProportions, sizeMm * scale);
    const reference = scaleSize(layout.referenceMm, scale);
    const usedShare = Math.max(
      (subject.width + Math.max(reference.width, 92)) / 260,
      Math.max(subject.height, reference.height) / 140,
    );
    expect(usedShare).toBeCloseTo(1);
  }
});
