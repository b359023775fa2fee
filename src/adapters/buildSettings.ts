import Constants from 'expo-constants';
import { z } from 'zod';

const baseUrl = z.url().transform((url) => url.replace(/\/$/, ''));

/** The `extra` field of app.config.ts. */
const extraSchema = z.object({
  apiUrl: baseUrl,
  publicUrl: baseUrl,
  mapboxToken: z.string().optional(),
  sentryDsn: z.string().optional(),
  metaAppId: z.string().optional(),
});

export function readBuildSettings(): z.infer<typeof extraSchema> & { version: string } {
  const { extra, version = '' } = Constants.expoConfig ?? {};
  return { ...extraSchema.parse(extra), version };
}
