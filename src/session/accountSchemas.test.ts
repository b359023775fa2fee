import {
  createDisplayNameSchema,
  createEmailSchema,
  createInviteCodeSchema,
  normaliseSignInCode,
} from './accountSchemas';

it('trims and lower-cases an autocapitalised e-mail address', () => {
  expect(createEmailSchema('invalid').parse('Maya@Example.org ')).toBe('maya@example.org');
});

it.each(['', 'maya', 'maya@example', 'ma ya@example.org'])(
  'refuses the e-mail address "%s"',
  (email) => {
    expect(createEmailSchema('invalid').safeParse(email).success).toBe(false);
  },
);

it('keeps the leading zeros of a pasted sign-in code', () => {
  expect(normaliseSignInCode(' 004 213\n')).toBe('004213');
});

it.each(['Zoë', 'مريم', '李明', '🌳'.repeat(30)])(
  'accepts the display name %s unchanged',
  (name) => {
    expect(createDisplayNameSchema('invalid').parse(name)).toBe(name);
  },
);

it.each([' a ', '🌳', 'a'.repeat(31)])('refuses the display name "%s" for its length', (name) => {
  expect(createDisplayNameSchema('invalid').safeParse(name).success).toBe(false);
});

it('ignores letter case and spaces in an invite code', () => {
  expect(createInviteCodeSchema('invalid').parse(' fern 2345')).toBe('FERN2345');
});

it.each(['', 'FERN234', 'FERN2340'])('refuses the invite code "%s"', (code) => {
  expect(createInviteCodeSchema('invalid').safeParse(code).success).toBe(false);
});

it('accepts an empty invite code where it is optional', () => {
  expect(createInviteCodeSchema('invalid', { isOptional: true }).parse(' ')).toBe('');
});
