import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';

import { GameKeySource, type KeyListener } from '@/games/frame/GameKeys';
import type { GameViewProps, SetupOf } from '@/games/frame/types';
import { LeafGame } from '@/games/leaf/LeafGame';
import { SizeGame } from '@/games/size/SizeGame';
import { WasteGame } from '@/games/waste/WasteGame';
import { createI18n } from '@/i18n/createI18n';

type QuizGame = 'waste' | 'leaf' | 'size';

const WASTE_SETUP: SetupOf<'waste'> = {
  game: 'waste',
  pointsPerAnswer: 10,
  rounds: [
    { kindId: 1, slug: 'newspaper', bin: 'paper', timeLimitMs: 5000 },
    { kindId: 8, slug: 'jam-jar', bin: 'glass', timeLimitMs: 2500 },
  ],
};

const LEAF_SETUP: SetupOf<'leaf'> = {
  game: 'leaf',
  pointsPerAnswer: 1,
  rounds: [{ species: 'ginkgo', choices: ['yew', 'ginkgo', 'elm', 'ash'], timeLimitMs: 8000 }],
};

const SIZE_SETUP: SetupOf<'size'> = {
  game: 'size',
  pointsPerAnswer: 1,
  rounds: [
    {
      subject: 'hedgehog',
      sizeMm: 250,
      minCorrectMm: 200,
      maxCorrectMm: 300,
      reference: 'football',
      referenceSizeMm: 220,
      slider: { stepMm: 10, maxMm: 500, initialMm: 50 },
      timeLimitMs: 15_000,
    },
  ],
};

function renderGame<Game extends QuizGame>(
  View: ComponentType<GameViewProps<Game>>,
  setup: SetupOf<Game>,
  { language = 'en' as 'en' | 'de', earnableEit = 50 } = {},
) {
  const callbacks = { onProgress: jest.fn(), onFinish: jest.fn(), playHaptic: jest.fn() };
  const i18n = createI18n(language);
  let keyListener: KeyListener = () => {};
  const subscribeToKeys = (listener: KeyListener) => {
    keyListener = listener;
    return () => {};
  };
  const createElement = (isRunning: boolean) => (
    <I18nextProvider i18n={i18n}>
      <GameKeySource value={subscribeToKeys}>
        <View
          setup={setup}
          isRunning={isRunning}
          earnableEit={earnableEit}
          lockedWasteKindIds={[1]}
          target={null}
          onPause={() => {}}
          {...callbacks}
        />
      </GameKeySource>
    </I18nextProvider>
  );
  render(createElement(true));
  return {
    ...callbacks,
    setRunning: (isRunning: boolean) => screen.rerender(createElement(isRunning)),
    pressKeys: (...keys: string[]) => keys.forEach((key) => act(() => keyListener(key))),
  };
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

// The app loads the icon font at launch. Otherwise each icon would load it outside `act`.
beforeAll(() => MaterialCommunityIcons.loadFont());
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('WasteGame', () => {
  it('scores a correct sort and plays the success haptic', () => {
    const { playHaptic } = renderGame(WasteGame, WASTE_SETUP);

    pressButton('Paper');

    expect(screen.getByLabelText('Score: 10')).toBeOnTheScreen();
    expect(playHaptic.mock.calls).toEqual([['success']]);
  });

  it('names the right bin after a mistake', () => {
    renderGame(WasteGame, WASTE_SETUP);

    pressButton('Glass');

    expect(screen.getByText('Right bin: Paper')).toBeOnTheScreen();
  });

  it('finishes with the answers of all rounds, a timeout as null', () => {
    const { onFinish, pressKeys } = renderGame(WasteGame, WASTE_SETUP);

    pressKeys('1');
    [750, 2500, 2100].forEach(advanceTime);

    expect(onFinish.mock.calls).toEqual([[{ game: 'waste', answers: ['paper', null] }]]);
  });

  it('continues with the remaining time after a pause', () => {
    const { onProgress, setRunning } = renderGame(WasteGame, WASTE_SETUP);
    advanceTime(3000);
    setRunning(false);
    advanceTime(10_000);
    setRunning(true);

    advanceTime(1999);
    expect(onProgress).not.toHaveBeenCalled();
    advanceTime(1);
    expect(onProgress).toHaveBeenCalledWith({ game: 'waste', answers: [null] });
  });

  it('hides the item and ignores input while it is not running', () => {
    const { onProgress, setRunning } = renderGame(WasteGame, WASTE_SETUP);
    setRunning(false);

    pressButton('Paper');

    expect(screen.queryByText('Newspaper')).toBeNull();
    expect(onProgress).not.toHaveBeenCalled();
  });

  it('counts EIT only up to the daily allowance', () => {
    renderGame(WasteGame, WASTE_SETUP, { earnableEit: 1 });

    pressButton('Paper');
    advanceTime(750);
    pressButton('Glass');

    expect(screen.getByLabelText('1 EIT earned so far')).toBeOnTheScreen();
  });
});

describe('LeafGame', () => {
  it('names the other leaves only after the answer', () => {
    renderGame(LeafGame, LEAF_SETUP);
    expect(screen.queryByText('Yew')).toBeNull();

    pressButton(/Shaped like a fan/);

    expect(screen.getByText('Yew')).toBeOnTheScreen();
  });

  it('selects a leaf by its number key', () => {
    const { onProgress, pressKeys } = renderGame(LeafGame, LEAF_SETUP);

    pressKeys('5', 'x', '3');

    expect(onProgress.mock.calls).toEqual([[{ game: 'leaf', answers: ['elm'] }]]);
  });
});

describe('SizeGame', () => {
  it.each([
    [2, 'Too small!'],
    [3, 'Close enough!'],
    [4, 'Spot on!'],
    [6, 'Too big!'],
  ])('judges an estimate of %i large steps as "%s"', (stepCount, expectedVerdict) => {
    const { pressKeys } = renderGame(SizeGame, SIZE_SETUP);

    pressKeys(...Array(stepCount).fill('ArrowUp'), 'Enter');

    expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
  });

  it('stops the slider at its first step', () => {
    const { pressKeys } = renderGame(SizeGame, SIZE_SETUP);

    pressKeys('ArrowDown', 'ArrowDown');

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '1\u00a0cm' });
  });

  it('moves the slider by a screen reader action', () => {
    renderGame(SizeGame, SIZE_SETUP);

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '6\u00a0cm' });
  });

  it('formats sizes in the selected language', () => {
    const rounds = SIZE_SETUP.rounds.map((round) => ({ ...round, referenceSizeMm: 1750 }));

    renderGame(SizeGame, { ...SIZE_SETUP, rounds }, { language: 'de' });

    expect(screen.getByText('1,75 m')).toBeOnTheScreen();
  });

  it.each([
    ['a moved slider as the estimate', ['ArrowRight'], 60],
    ['an untouched slider as no answer', [], null],
  ])('submits %s when the time runs out', (_, keys, expectedAnswer) => {
    const { onProgress, pressKeys } = renderGame(SizeGame, SIZE_SETUP);
    pressKeys(...keys);

    advanceTime(15_000);

    expect(onProgress).toHaveBeenCalledWith({ game: 'size', answers: [expectedAnswer] });
  });

  it('keeps the reveal open after a double confirmation', () => {
    const { onFinish, pressKeys } = renderGame(SizeGame, SIZE_SETUP);

    pressKeys('Enter', 'Enter');
    advanceTime(5000);
    expect(onFinish).not.toHaveBeenCalled();

    pressButton('See result');
    expect(onFinish).toHaveBeenCalledWith({ game: 'size', answers: [50] });
  });
});
