import { test as base, expect, type BrowserContext } from '@playwright/test';

import { createAccount, type Account } from './accounts';
import { getContextOptions, launchApp, type Phone, type PhoneOptions } from './phone';

/** Chromium logs every 4xx and 5xx response, which the tests of refusals provoke. */
const IGNORED_CONSOLE_ERROR = /^Failed to load resource/;

type PhoneWithAccount<Options> = Phone & {
  account: Options extends { account: null } ? null : Account;
};

export type OpenPhone = <Options extends PhoneOptions>(
  options?: Options,
) => Promise<PhoneWithAccount<Options>>;

/** Returns a list that receives each uncaught exception and console error of `context`. */
export function collectErrors(context: BrowserContext, errors: string[] = []): string[] {
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    const isError = message.type() === 'error' && !IGNORED_CONSOLE_ERROR.test(message.text());
    if (isError) errors.push(message.text());
  });
  return errors;
}

/** `openPhone` launches the app, once per call. A console error in any phone fails the test. */
export const test = base.extend<{ openPhone: OpenPhone }>({
  async openPhone({ browser }, use) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    async function openPhone(options: PhoneOptions = {}) {
      const account = options.account === undefined ? await createAccount() : options.account;
      const context = await browser.newContext(getContextOptions({ ...options, account }));
      contexts.push(context);
      collectErrors(context, errors);
      return { ...(await launchApp(context, options)), account };
    }

    await use(openPhone as OpenPhone);
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'console errors').toEqual([]);
  },
});
