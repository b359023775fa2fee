import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import meadow from '@assets/games/quiz/meadow.png';

import type { Schemas } from '@/api/types';
import { useGameKeys } from '@/games/frame/GameKeys';
import type { GameViewProps } from '@/games/frame/types';
import { Concealable } from '@/games/quiz/Concealable';
import { useIsCompact } from '@/games/quiz/layout';
import { MeadowScene } from '@/games/quiz/MeadowScene';
import { Picture, PicturePreloader } from '@/games/quiz/Picture';
import { QuizHud } from '@/games/quiz/QuizHud';
import { getChoiceState } from '@/games/quiz/quizState';
import { RoundProgress } from '@/games/quiz/RoundProgress';
import { useQuizRun } from '@/games/quiz/useQuizRun';
import { spacing } from '@/styles';

import { LeafChoice } from './LeafChoice';
import { LeafQuestion } from './LeafQuestion';
import { LEAF_SPECIES, type LeafSpecies } from './leafSpecies';

type LeafRound = Schemas['LeafRound'];

const FEEDBACK_DURATIONS_MS = { correct: 1200, mistake: 2800 };
const COLUMN_COUNT = 2;
const ROW_START_INDICES = [0, COLUMN_COUNT];

function getRoundPictures({ species, choices }: LeafRound) {
  return [LEAF_SPECIES[species].tree, ...choices.map((choice) => LEAF_SPECIES[choice].leaf)];
}

export function LeafGame(props: GameViewProps<'leaf'>) {
  const { setup, isRunning, onProgress, onFinish, playHaptic } = props;
  const insets = useSafeAreaInsets();
  const gap = useIsCompact() ? spacing.sm : spacing.ms;
  const run = useQuizRun({
    rounds: setup.rounds,
    isRunning,
    isCorrect: (round: LeafRound, species: LeafSpecies) => species === round.species,
    feedbackDurationsMs: FEEDBACK_DURATIONS_MS,
    onProgress: (answers) => onProgress({ game: 'leaf', answers }),
    onFinish: (answers) => onFinish({ game: 'leaf', answers }),
    playHaptic,
  });
  const { round } = run;
  const nextRound = setup.rounds[run.roundIndex + 1];

  useGameKeys((key) => {
    const species = round.choices[Number(key) - 1];
    if (species) run.submitAnswer(species);
  });

  return (
    <View style={styles.game}>
      <MeadowScene>
        <QuizHud game={props} progress={run} />
        <Concealable isVisible={isRunning}>
          <LeafQuestion species={round.species} />
        </Concealable>
      </MeadowScene>
      <View style={[styles.meadow, { gap, paddingTop: gap, paddingBottom: gap + insets.bottom }]}>
        <Picture source={meadow} resizeMode="stretch" style={styles.meadowPicture} />
        {ROW_START_INDICES.map((startIndex) => (
          <Concealable key={startIndex} isVisible={isRunning} style={[styles.row, { gap }]}>
            {round.choices.slice(startIndex, startIndex + COLUMN_COUNT).map((species, offset) => (
              <LeafChoice
                key={offset}
                species={species}
                number={startIndex + offset + 1}
                state={getChoiceState(species, round.species, run.answer)}
                onPress={() => run.submitAnswer(species)}
              />
            ))}
          </Concealable>
        ))}
        <View style={styles.footer}>
          <RoundProgress progress={run} hasMarks />
        </View>
      </View>
      {nextRound && <PicturePreloader sources={getRoundPictures(nextRound)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  game: { flex: 1 },
  // The overlap hides the seam between the two images.
  meadow: { flex: 1, justifyContent: 'space-between', marginTop: -1, overflow: 'hidden' },
  meadowPicture: { position: 'absolute', bottom: 0, minHeight: 504 },
  row: { flex: 1, flexDirection: 'row', maxHeight: 210, paddingHorizontal: spacing.md },
  footer: { alignItems: 'center' },
});
