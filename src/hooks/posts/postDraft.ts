import { z } from 'zod';

export const postDraftSchema = z.object({
  /** Changes with the content: a retry is idempotent, and an edit is never taken for a retry. */
  id: z.string(),
  text: z.string(),
  photoPath: z.string().nullable(),
});

export type PostDraft = z.infer<typeof postDraftSchema>;
