import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Text } from '@/components/base/Text';
import { GameFrame } from '@/games/frame/GameFrame';
import { GameIntro } from '@/games/frame/GameIntro';
import { GameStage } from '@/games/frame/GameStage';
import { getVerdict } from '@/games/frame/getVerdict';
import { ScoreSummary } from '@/games/frame/ScoreSummary';
import type { Challenge, RunScore, StartedRun } from '@/games/frame/types';
import type { UnsentResult } from '@/games/unsentResults';

import { hasPointingDevice, playHaptic, useIsPageVisible } from './browser';
import { ErrorNotice } from './ErrorNotice';
import { startGuestRun, submitGuestRun } from './guestApi';
import { useRequest } from './useRequest';

export function GuestSession({ challenge }: { challenge: Challenge }) {
  const { t } = useTranslation('games');
  const isPageVisible = useIsPageVisible();
  const start = useRequest<StartedRun>();
  const submission = useRequest<RunScore>();
  const [finishedRun, setFinishedRun] = useState<UnsentResult | null>(null);
  const { game } = challenge;
  const run = start.data;

  const startRun = () => start.send(startGuestRun(challenge.id));
  const submitRun = (result: UnsentResult) => {
    setFinishedRun(result);
    submission.send(submitGuestRun(result.runId, result.play));
  };

  if (run && run.id !== finishedRun?.runId) {
    return (
      <GameFrame
        key={run.id}
        run={run}
        challenge={challenge}
        isForeground={isPageVisible}
        playHaptic={playHaptic}
        onFinish={(play) => submitRun({ runId: run.id, play })}
      />
    );
  }

  const startError = <ErrorNotice error={start.error} />;
  if (!finishedRun) {
    return (
      <GameIntro
        game={game}
        challenge={challenge}
        isStarting={start.isPending}
        onStart={startRun}
        footer={startError}
      >
        {hasPointingDevice() && (
          <Notice icon="keyboard-outline" message={t(`guest.keys.${game}`)} />
        )}
      </GameIntro>
    );
  }

  const verdict = submission.data && getVerdict(submission.data, challenge);
  const titleKey = verdict?.titleKey ?? 'good';
  return (
    <GameStage
      game={game}
      overline={t(`names.${game}`)}
      title={t(submission.isPending ? 'result.counting' : `result.title.${titleKey}`)}
      isCelebrating={verdict?.isCelebrating}
      footer={
        <>
          <Button
            label={t('playAgain')}
            icon="replay"
            isDisabled={submission.isPending}
            isLoading={start.isPending}
            onPress={startRun}
          />
          {startError}
        </>
      }
    >
      {submission.data && <ScoreSummary run={submission.data} challenge={challenge} />}
      <ErrorNotice
        error={submission.error}
        title={t('guest.notSentTitle')}
        onRetry={() => submitRun(finishedRun)}
      />
      <Text color="muted" align="center">
        {t('guest.pitch')}
      </Text>
    </GameStage>
  );
}
