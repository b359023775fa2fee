import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceButton } from '@/games/quiz/ChoiceButton';
import { Picture } from '@/games/quiz/Picture';
import { PopIn } from '@/games/quiz/PopIn';
import type { ChoiceState } from '@/games/quiz/quizState';
import { QuizText } from '@/games/quiz/QuizText';
import { spacing } from '@/styles';

import { LEAF_SPECIES, type LeafSpecies } from './leafSpecies';

interface LeafChoiceProps {
  species: LeafSpecies;
  /** From 1. It is also the choice's key on a keyboard. */
  number: number;
  state: ChoiceState;
  onPress: () => void;
}

/** The name appears once the round is answered, so that each round teaches four leaves. */
export function LeafChoice({ species, number, state, onPress }: LeafChoiceProps) {
  const { t } = useTranslation('quiz');
  const isAnswered = state !== 'idle';
  const name = t(`leaf.species.${species}.name`);
  const description = isAnswered ? name : t(`leaf.species.${species}.clue`);
  return (
    <ChoiceButton
      accessibilityLabel={t('leaf.choice', { number, description })}
      state={state}
      onPress={onPress}
    >
      <PopIn key={species} style={styles.leaf}>
        <Picture
          source={LEAF_SPECIES[species].leaf}
          style={state === 'inactive' && styles.inactive}
        />
      </PopIn>
      {isAnswered && (
        <QuizText variant="captionStrong" align="center" style={styles.name}>
          {name}
        </QuizText>
      )}
    </ChoiceButton>
  );
}

const styles = StyleSheet.create({
  leaf: { position: 'absolute', top: '7%', right: '7%', bottom: 22, left: '7%' },
  inactive: { opacity: 0.45 },
  name: { position: 'absolute', right: spacing.xs, bottom: spacing.xs, left: spacing.xs },
});
