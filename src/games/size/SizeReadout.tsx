import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { IconButton } from '@/components/base/IconButton';
import { useIsCompact } from '@/games/quiz/layout';
import { PopIn } from '@/games/quiz/PopIn';
import { QuizText } from '@/games/quiz/QuizText';
import { spacing } from '@/styles';

import { getVerdict, isEstimateCorrect, type SizeRound } from './estimate';
import { useFormatSize } from './useFormatSize';

function LabelledSize({ label, size }: { label: string; size: string }) {
  const isCompact = useIsCompact();
  return (
    <View style={styles.labelledSize}>
      <QuizText variant="overline">{label}</QuizText>
      <QuizText variant={isCompact ? 'section' : 'title'}>{size}</QuizText>
    </View>
  );
}

interface EstimateReadoutProps {
  round: SizeRound;
  estimateMm: number;
  onStep: (direction: 1 | -1) => void;
}

export function EstimateReadout({ round, estimateMm, onStep }: EstimateReadoutProps) {
  const { t } = useTranslation('quiz');
  const formatSize = useFormatSize(round.slider.maxMm);
  return (
    <View style={styles.row}>
      <IconButton icon="minus" accessibilityLabel={t('size.decrease')} onPress={() => onStep(-1)} />
      <LabelledSize label={t('size.estimate')} size={formatSize(estimateMm)} />
      <IconButton icon="plus" accessibilityLabel={t('size.increase')} onPress={() => onStep(1)} />
    </View>
  );
}

/** `answerMm` is null after a timeout. */
export function VerdictReadout({ round, answerMm }: { round: SizeRound; answerMm: number | null }) {
  const { t } = useTranslation('quiz');
  const formatSize = useFormatSize(round.slider.maxMm);
  const isCorrect = answerMm !== null && isEstimateCorrect(round, answerMm);
  const color = isCorrect ? 'primary' : 'error';
  return (
    <View role="alert" style={styles.row}>
      <PopIn style={styles.verdict}>
        <Icon name={isCorrect ? 'check-circle' : 'close-circle'} size={32} color={color} />
        <View style={styles.verdictTexts}>
          <QuizText variant="subtitle" color={color}>
            {answerMm === null ? t('timeout') : t(`size.${getVerdict(round, answerMm)}`)}
          </QuizText>
          {answerMm !== null && (
            <QuizText variant="caption">
              {t('size.guessed', { size: formatSize(answerMm) })}
            </QuizText>
          )}
        </View>
      </PopIn>
      <LabelledSize label={t('size.trueSize')} size={formatSize(round.sizeMm)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  labelledSize: { alignItems: 'center' },
  verdict: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  verdictTexts: { flexShrink: 1 },
});
