import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HintBubble } from '@/games/quiz/HintBubble';
import { useIsCompact } from '@/games/quiz/layout';
import { Picture } from '@/games/quiz/Picture';
import { PopIn } from '@/games/quiz/PopIn';
import { QuizText } from '@/games/quiz/QuizText';
import { spacing } from '@/styles';

import { LEAF_SPECIES, type LeafSpecies } from './leafSpecies';

export function LeafQuestion({ species }: { species: LeafSpecies }) {
  const { t } = useTranslation('quiz');
  const isCompact = useIsCompact();
  const { scientificName, tree } = LEAF_SPECIES[species];
  return (
    <View style={isCompact ? styles.compactQuestion : styles.question}>
      <PopIn key={species} style={styles.tree}>
        <Picture source={tree} size={isCompact ? 88 : 148} />
      </PopIn>
      <View aria-live="polite" style={styles.texts}>
        <View>
          <QuizText variant="overline" color="heading">
            {t('leaf.question')}
          </QuizText>
          <QuizText role="heading" variant={isCompact ? 'section' : 'title'} style={styles.name}>
            {t(`leaf.species.${species}.name`)}
          </QuizText>
          <QuizText variant="caption" color="heading" isItalic>
            {scientificName}
          </QuizText>
        </View>
        <HintBubble text={t(`leaf.species.${species}.clue`)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { minHeight: 200, paddingTop: spacing.md, paddingBottom: spacing.sm },
  compactQuestion: { minHeight: 112, paddingTop: spacing.sm },
  tree: { position: 'absolute', right: spacing.xs, bottom: spacing.lg },
  texts: {
    flexGrow: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  name: { maxWidth: 240 },
});
