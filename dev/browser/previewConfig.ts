import type { AppConfig } from '@/services';

import { version } from '../../package.json';

/** Metro inlines the `EXPO_PUBLIC_` variables, which `npm run dev` and Playwright set. */
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';

export const previewConfig: AppConfig = {
  apiUrl,
  publicUrl: process.env.EXPO_PUBLIC_LINK_URL ?? apiUrl,
  version,
};

export const inboxUrl = process.env.EXPO_PUBLIC_INBOX_URL ?? 'http://localhost:8025';
