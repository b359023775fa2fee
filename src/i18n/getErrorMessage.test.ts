import { createI18n } from './createI18n';
import { getErrorMessage } from './getErrorMessage';

const english = createI18n('en');

it('translates a code from the namespace of its area', () => {
  const error = { code: 'INVITE_CODE_REFUSED', message: 'Refused', status: 403 };
  expect(getErrorMessage(createI18n('de'), error)).toBe('Diesen Code kannst du nicht verwenden.');
});

it("shows the API's message for a refusal without a translation", () => {
  expect(getErrorMessage(english, { code: 'NEW_RULE', message: 'Not today.', status: 409 })).toBe(
    'Not today.',
  );
});

it('describes a server failure in plain words with a short code', () => {
  const error = { code: 'DATABASE_UNAVAILABLE', message: 'pool exhausted', status: 503 };
  expect(getErrorMessage(english, error)).toBe(
    'The server is having trouble. Please try again in a moment. (E503)',
  );
});

it.each([
  ['a programming error', new TypeError('undefined is not a function')],
  [
    'the error of a native module',
    Object.assign(new Error('NSCocoaErrorDomain 4'), { code: 'ERR_FILE' }),
  ],
])('hides the message of %s', (_, error) => {
  expect(getErrorMessage(english, error)).toBe('That did not work. Please try again.');
});
