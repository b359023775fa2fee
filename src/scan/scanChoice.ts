import type { Recognition } from '@/api/scans';
import type { TreeSummary } from '@/api/trees';
import type { QueueItemOfKind } from '@/queue';

export type ScanPayload = QueueItemOfKind<'scan'>['payload'];

/** What a scan is saved as. With `pending`, the server recognises the species after the upload. */
export type ScanChoice =
  | { type: 'pending' }
  | { type: 'unknown' }
  | { type: 'species'; taxonId: string }
  | { type: 'existing'; tree: TreeSummary };

/** The choice that applies until the user makes one. */
export function getDefaultChoice(recognition: Recognition | undefined): ScanChoice {
  if (!recognition) return { type: 'pending' };
  const [bestSuggestion] = recognition.suggestions;
  return bestSuggestion
    ? { type: 'species', taxonId: bestSuggestion.taxonId }
    : { type: 'unknown' };
}

/** `existingTreeId` is dropped: the tree may be the reason for the refusal. */
export function getChoiceOfRefusedScan({
  speciesTaxonId,
  isSpeciesUnknown,
}: ScanPayload): ScanChoice | null {
  if (speciesTaxonId) return { type: 'species', taxonId: speciesTaxonId };
  return isSpeciesUnknown ? { type: 'unknown' } : null;
}

export function getChoicePayload(
  choice: ScanChoice,
  recognition: Recognition | undefined,
): Pick<ScanPayload, 'speciesTaxonId' | 'confidence' | 'isSpeciesUnknown' | 'existingTreeId'> {
  switch (choice.type) {
    case 'pending':
      return {};
    case 'unknown':
      return { isSpeciesUnknown: true };
    case 'existing':
      return { existingTreeId: choice.tree.id, speciesTaxonId: choice.tree.speciesTaxonId };
    case 'species': {
      const suggestion = recognition?.suggestions.find(({ taxonId }) => taxonId === choice.taxonId);
      return { speciesTaxonId: choice.taxonId, confidence: suggestion?.confidence ?? null };
    }
  }
}
