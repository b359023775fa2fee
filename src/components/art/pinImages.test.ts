import { getTreePinImageName } from './pinImages';

describe('getTreePinImageName', () => {
  it.each([
    ['oak', false, 'oak'],
    ['oak', true, 'oakGuarded'],
    [null, false, 'unknown'],
    [null, true, 'unknownGuarded'],
  ] as const)('maps crownForm %s with isGuarded %s to %s', (crownForm, isGuarded, expectedName) => {
    expect(getTreePinImageName(crownForm, isGuarded)).toBe(expectedName);
  });
});
