import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerSheet } from '@/games/quiz/AnswerSheet';
import { ChoiceButton } from '@/games/quiz/ChoiceButton';
import { useIsCompact } from '@/games/quiz/layout';
import { getChoiceState } from '@/games/quiz/quizState';
import { QuizText } from '@/games/quiz/QuizText';
import { spacing } from '@/styles';
import { wasteBinColors } from '@/styles/tokens/quizColors';

import { BinPicture } from './BinPicture';
import { WASTE_BIN_ROWS } from './bins';
import type { WasteBin, WasteRound } from './types';

interface BinChoicesProps {
  round: WasteRound;
  answer: WasteBin | null | undefined;
  onChoose: (bin: WasteBin) => void;
}

function BinChoice({ bin, round, answer, onChoose }: BinChoicesProps & { bin: WasteBin }) {
  const { t } = useTranslation('quiz');
  const isCompact = useIsCompact();
  const { tint, edge } = wasteBinColors[bin];
  const state = getChoiceState(bin, round.bin, answer);
  const isOpen = state === 'correct' || state === 'solution';
  const label = t(`waste.bins.${bin}`);
  return (
    <ChoiceButton
      accessibilityLabel={label}
      state={state}
      onPress={() => onChoose(bin)}
      style={[
        isCompact ? styles.compactTile : styles.tile,
        { backgroundColor: tint, borderColor: tint, borderBottomColor: edge },
      ]}
    >
      <BinPicture
        bin={bin}
        width={isCompact ? 34 : 50}
        droppedKind={isOpen ? round.slug : undefined}
      />
      <View style={styles.label}>
        <QuizText variant={isCompact ? 'small' : 'captionStrong'} style={styles.labelText}>
          {label}
        </QuizText>
      </View>
    </ChoiceButton>
  );
}

export function BinChoices(props: BinChoicesProps) {
  const { t } = useTranslation('quiz');
  const isCompact = useIsCompact();
  return (
    <AnswerSheet>
      <QuizText variant={isCompact ? 'button' : 'section'} align="center">
        {t('waste.question')}
      </QuizText>
      <View style={styles.grid}>
        {WASTE_BIN_ROWS.map((bins, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {bins.map((bin) => (
              <BinChoice key={bin} bin={bin} {...props} />
            ))}
          </View>
        ))}
      </View>
    </AnswerSheet>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { justifyContent: 'flex-start', padding: spacing.xs, paddingTop: 10 },
  compactTile: { justifyContent: 'flex-start', paddingTop: spacing.xs },
  label: { flexGrow: 1, justifyContent: 'center', minHeight: 32, paddingHorizontal: 2 },
  labelText: { lineHeight: 15, textAlign: 'center' },
});
