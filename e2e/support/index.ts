export { expect } from '@playwright/test';

export * from './accounts';
export * from './content';
export * from './fixtures';
export type { Phone, PhoneOptions } from './phone';
export * from './stack';
