import vectors from '@test/flight-vectors.json';
import { createTestEnvironment, type TestEnvironment } from '@test/createTestEnvironment';
import { pressButton } from '@test/interactions';
import { renderApp, renderWithProviders, signIn } from '@test/render';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import type { RunResult } from '@/api/games';
import { FlightGame } from '@/games/flight/FlightGame';
import type { StartedRun } from '@/games/frame/types';
import { loadUnsentResults, saveUnsentResult } from '@/games/unsentResults';

import { Refusal } from '../../../dev/server/replies';

const USER_ID = '0b0e7c52-3a53-4c0e-9a43-0d1f6f1f0001';
const RESULT_PATH = '/games/runs/{run_id}/result';
const setup = { ...vectors.route, game: 'flight' } as const;
const RUN: StartedRun = {
  id: 'run-1',
  setup,
  earnableEit: null,
  lockedWasteKindIds: [],
  bestScore: null,
};
const RESULT: RunResult = {
  id: RUN.id,
  game: 'flight',
  score: 12,
  correctCount: 12,
  roundCount: 190,
  award: null,
  dailyPosition: { position: 4, playerCount: 126 },
  isBestToday: true,
  newWasteKinds: [],
  atlas: { foundCount: 0, kindCount: 40 },
};
const UNSENT_RESULT = {
  runId: RUN.id,
  play: { game: 'flight' as const, flapTicks: [], endTick: 0 },
};

function createGameEnvironment(submitResult: () => RunResult = () => RESULT): TestEnvironment {
  const environment = createTestEnvironment();
  environment.server.on('post', '/games/runs', () => RUN);
  environment.server.on('put', RESULT_PATH, submitResult);
  return environment;
}

async function startFlight(environment: TestEnvironment) {
  await renderApp({ environment, path: '/games/flight', user: { id: USER_ID } });
  await pressButton('Play');
  await screen.findByRole('button', { name: 'Pause' });
}

async function finishFlight(environment: TestEnvironment) {
  await startFlight(environment);
  await pressButton('Pause');
  await pressButton('End game');
}

function getUnsentResults({ services }: TestEnvironment) {
  return loadUnsentResults(services.storage, USER_ID);
}

describe('a run', () => {
  it('stays paused after the app has left the foreground and returned', async () => {
    const environment = createGameEnvironment();
    await startFlight(environment);

    await act(async () => environment.device.setState({ isForeground: false }));
    await act(async () => environment.device.setState({ isForeground: true }));

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  it('counts down again when it is resumed', async () => {
    await startFlight(createGameEnvironment());
    await pressButton('Pause');
    await pressButton('Keep playing');

    expect(screen.getByLabelText('Starting in 3')).toBeOnTheScreen();
  });

  it('shows the score and the position that the server returned', async () => {
    await finishFlight(createGameEnvironment());

    expect(await screen.findByText('12')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '4th of 126 players today' })).toBeOnTheScreen();
  });
});

describe('an unsent result', () => {
  it('is kept offline and sent when the connection returns', async () => {
    const environment = createGameEnvironment();
    await startFlight(environment);
    act(() => environment.device.setState({ connectionType: 'offline' }));
    await pressButton('Pause');
    await pressButton('End game');
    await screen.findByText('Your result is safe');
    expect(await getUnsentResults(environment)).toEqual([UNSENT_RESULT]);

    act(() => environment.device.setState({ connectionType: 'wifi' }));

    await screen.findByText('Your best today!');
    expect(await getUnsentResults(environment)).toEqual([]);
  });

  it('is retried after a server error', async () => {
    const submitResult = jest.fn(() => RESULT);
    submitResult.mockImplementationOnce(() => {
      throw new Refusal(500, 'INTERNAL_ERROR');
    });
    await finishFlight(createGameEnvironment(submitResult));

    await screen.findByText('Your best today!', {}, { timeout: 20_000 });
    expect(submitResult).toHaveBeenCalledTimes(2);
  });

  it('is discarded with the reason when the server refuses it', async () => {
    const environment = createGameEnvironment(() => {
      throw new Refusal(422, 'RUN_TOO_FAST');
    });
    await finishFlight(environment);

    await screen.findByText('This game was finished faster than anyone can play it.');
    expect(await getUnsentResults(environment)).toEqual([]);
  });

  it('is kept for the next sign-in after a 401', async () => {
    const environment = createGameEnvironment(() => {
      throw new Refusal(401, 'UNAUTHORISED');
    });
    await finishFlight(environment);

    await screen.findByRole('button', { name: 'Send code' });
    expect(await getUnsentResults(environment)).toEqual([UNSENT_RESULT]);
  });

  it('is sent at launch only by the account that played it', async () => {
    const environment = createGameEnvironment();
    const { storage } = environment.services;
    await saveUnsentResult(storage, USER_ID, UNSENT_RESULT);
    await saveUnsentResult(storage, 'other-user', { ...UNSENT_RESULT, runId: 'run-2' });
    await signIn(environment, { id: USER_ID });

    await renderWithProviders(<></>, { environment, user: null });

    await waitFor(async () => expect(await getUnsentResults(environment)).toEqual([]));
    expect(await loadUnsentResults(storage, 'other-user')).toHaveLength(1);
  });
});

describe('the flight view', () => {
  it('renders once per second of flight, not once per frame', async () => {
    const onRender = jest.fn();
    await renderWithProviders(
      <Profiler id="flight" onRender={onRender}>
        <FlightGame
          setup={setup}
          isRunning
          earnableEit={null}
          lockedWasteKindIds={[]}
          target={null}
          onPause={jest.fn()}
          onProgress={jest.fn()}
          onFinish={jest.fn()}
          playHaptic={jest.fn()}
        />
      </Profiler>,
    );
    onRender.mockClear();

    for (let frameIndex = 0; frameIndex < 200; frameIndex += 1) {
      await act(async () => jest.advanceTimersByTime(17));
    }

    expect(screen.getByText('1:57')).toBeOnTheScreen();
    expect(onRender).toHaveBeenCalledTimes(3);
  });
});
