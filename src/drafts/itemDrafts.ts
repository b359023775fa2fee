import { z } from 'zod';

import { REPORT_TYPES } from '@/queue';

/** The parts that the Report and Plant forms share. */
const sharedDraftShape = {
  /** Null in an edit form keeps the queue item's photo. */
  photoPath: z.string().nullable(),
  location: z.object({ lat: z.number(), lng: z.number() }).nullable(),
};

export const reportDraftSchema = z.object({
  ...sharedDraftShape,
  fields: z.object({ type: z.enum(REPORT_TYPES).nullable(), note: z.string() }),
});

export const plantDraftSchema = z.object({
  ...sharedDraftShape,
  fields: z.object({
    speciesName: z.string(),
    speciesTaxonId: z.string().nullable(),
    plantedOn: z.string(),
  }),
});

export type ItemDraft<Fields> = z.infer<z.ZodObject<typeof sharedDraftShape>> & { fields: Fields };
export type ReportFields = z.infer<typeof reportDraftSchema>['fields'];
export type PlantFields = z.infer<typeof plantDraftSchema>['fields'];
