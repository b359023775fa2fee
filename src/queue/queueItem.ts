import { z } from 'zod';

export const REPORT_TYPES = ['dumping', 'hazard', 'ragweed'] as const;

const capturedLocationShape = { lat: z.number(), lng: z.number(), capturedAt: z.string() };

const scanPayloadSchema = z.object({
  ...capturedLocationShape,
  accuracyMetres: z.number().nullish(),
  speciesTaxonId: z.string().nullish(),
  confidence: z.number().nullish(),
  isSpeciesUnknown: z.boolean().optional(),
  existingTreeId: z.string().nullish(),
});

const reportPayloadSchema = z.object({
  ...capturedLocationShape,
  type: z.enum(REPORT_TYPES),
  note: z.string(),
});

const plantPayloadSchema = z.object({
  ...capturedLocationShape,
  speciesName: z.string(),
  speciesTaxonId: z.string().nullable(),
  plantedOn: z.string(),
});

const storyPayloadSchema = z.object({
  treeId: z.string(),
  // Only `treeId` is sent. The other two fields label the item while it is offline.
  durationSec: z.number(),
  speciesTaxonId: z.string().nullable(),
});

const sendErrorSchema = z.object({
  type: z.enum(['offline', 'unauthorised', 'transient', 'mediaKeyUnavailable', 'refused']),
  code: z.string(),
  message: z.string(),
  status: z.number().nullable(),
});

const commonShape = {
  id: z.string(),
  ownerId: z.string(),
  /** Relative to the document directory, whose absolute path changes with an app update. */
  mediaPath: z.string(),
  /** The result of `POST /media`; null until that stage has succeeded. */
  mediaKey: z.string().nullable(),
  state: z.enum(['queued', 'uploading', 'sent', 'failed']),
  attempts: z.number(),
  lastError: sendErrorSchema.nullable(),
  /** Exempts this item from the Wi-Fi rule. */
  isMobileDataAllowed: z.boolean(),
  // Times are milliseconds since the Unix epoch.
  createdAt: z.number(),
  nextAttemptAt: z.number().nullable(),
  sentAt: z.number().nullable(),
};

export const queueItemSchema = z.discriminatedUnion('kind', [
  z.object({ ...commonShape, kind: z.literal('scan'), payload: scanPayloadSchema }),
  z.object({ ...commonShape, kind: z.literal('report'), payload: reportPayloadSchema }),
  z.object({ ...commonShape, kind: z.literal('plant'), payload: plantPayloadSchema }),
  z.object({ ...commonShape, kind: z.literal('story'), payload: storyPayloadSchema }),
]);

export type QueueItem = z.infer<typeof queueItemSchema>;
export type QueueItemKind = QueueItem['kind'];
export type QueueItemOfKind<Kind extends QueueItemKind> = Extract<QueueItem, { kind: Kind }>;
export type SendError = z.infer<typeof sendErrorSchema>;

/** A kind with the payload of that kind. */
export type QueueItemContent = {
  [Kind in QueueItemKind]: { kind: Kind; payload: QueueItemOfKind<Kind>['payload'] };
}[QueueItemKind];

/** Returns the ID of the tree that must exist on the server before `item` can be sent. */
export function getParentTreeId(item: QueueItem): string | null {
  if (item.kind === 'story') return item.payload.treeId;
  if (item.kind === 'scan') return item.payload.existingTreeId ?? null;
  return null;
}
