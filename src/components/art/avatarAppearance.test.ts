import { getAvatarAppearance } from './avatarAppearance';

const userIds = Array.from(
  { length: 500 },
  (_, index) => `0194a3c2-7b1e-4f60-9d2a-${index.toString(16).padStart(12, '0')}`,
);

describe('getAvatarAppearance', () => {
  it('returns the same appearance for the same user ID', () => {
    expect(userIds.map(getAvatarAppearance)).toEqual(userIds.map(getAvatarAppearance));
  });

  it('spreads user IDs over all 16 icons', () => {
    const icons = new Set(userIds.map((userId) => getAvatarAppearance(userId).icon));

    expect(icons.size).toBe(16);
  });
});
