import { useCallback, useEffect, useState } from 'react';
import type { z } from 'zod';

import { deleteDraft, getDraftKey, loadDraft } from '@/drafts/draftStorage';
import { useSession } from '@/hooks';
import { useServices } from '@/services';

export interface FormDraft<Draft> {
  isLoaded: boolean;
  /** The draft at the time of mounting, for the form's initial values. */
  draft: Draft | null;
  saveDraft: (draft: Draft) => void;
  /** Also deletes the file that the draft's `photoPath` names. */
  clearDraft: () => Promise<void>;
}

/** Keeps a form's values, per account, across restarts. `schema` must be a stable reference. */
export function useFormDraft<Draft>(formName: string, schema: z.ZodType<Draft>): FormDraft<Draft> {
  const services = useServices();
  const key = getDraftKey(useSession().user.id, formName);
  const [loaded, setLoaded] = useState<{ key: string; draft: Draft | null } | null>(null);

  useEffect(() => {
    void loadDraft(services, key, schema).then((draft) => setLoaded({ key, draft }));
  }, [services, key, schema]);

  const saveDraft = useCallback(
    (draft: Draft) => {
      services.storage
        .setItem(key, JSON.stringify(draft))
        .catch(services.crashReporter.reportError);
    },
    [services, key],
  );
  const clearDraft = useCallback(
    () => deleteDraft(services, key).catch(services.crashReporter.reportError),
    [services, key],
  );

  const isLoaded = loaded?.key === key;
  return { isLoaded, draft: isLoaded ? loaded.draft : null, saveDraft, clearDraft };
}
