import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { loadUnsentResults, type UnsentResult } from '@/games/unsentResults';
import { useFeedback, useSession } from '@/hooks';
import { useSubmitRunMutation } from '@/hooks/games/useRunMutations';
import { useServices } from '@/services';

/** Sends the game results that the account's previous launch could not. */
export function UnsentResultSender() {
  const { t } = useTranslation('games');
  const { storage, crashReporter } = useServices();
  const { showSuccess, showError } = useFeedback();
  const { mutateAsync: submitResult } = useSubmitRunMutation();
  const userId = useSession().user.id;

  const sendResult = useEffectEvent((result: UnsentResult) => {
    submitResult(result).then(({ game, score }) => {
      const scoreText = t(`scoreWithUnit.${game}`, { count: score });
      showSuccess(t('result.sentLater', { game: t(`names.${game}`), score: scoreText }));
    }, showError);
  });
  useEffect(() => {
    loadUnsentResults(storage, userId).then(
      (results) => results.forEach((result) => sendResult(result)),
      crashReporter.reportError,
    );
  }, [crashReporter, storage, userId]);

  return null;
}
