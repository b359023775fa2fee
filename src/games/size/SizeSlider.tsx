import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '@/games/quiz/layout';
import { QuizText } from '@/games/quiz/QuizText';
import { createStyles } from '@/styles';

import type { SizeRound } from './estimate';
import { useFormatSize } from './useFormatSize';

const THUMB_SIZE = 32;
const RULER_HEIGHT = 26;
const TICK_COUNT = 21;
const TICKS_PER_MAJOR_TICK = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SizeSliderProps {
  round: SizeRound;
  estimateMm: number;
  /** Shows the range of correct estimates. */
  isRevealed: boolean;
  /** Receives any position along the ruler, not only its steps. */
  onDrag: (sizeMm: number) => void;
  onStep: (direction: 1 | -1) => void;
}

export function SizeSlider({ round, estimateMm, isRevealed, onDrag, onStep }: SizeSliderProps) {
  const { t } = useTranslation('quiz');
  const styles = useStyles();
  const { stepMm, maxMm } = round.slider;
  const formatSize = useFormatSize(maxMm);
  const { width, onLayout } = useLayoutSize();

  function toPercentage(sizeMm: number): DimensionValue {
    return `${(100 * sizeMm) / maxMm}%`;
  }

  function dragTo({ x }: { x: number }) {
    onDrag(((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * maxMm);
  }

  const pan = Gesture.Pan()
    .withTestId('size-slider')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(dragTo)
    .onUpdate(dragTo);

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        focusable
        role="slider"
        accessibilityLabel={t('size.estimate')}
        aria-valuemin={stepMm}
        aria-valuemax={maxMm}
        aria-valuenow={estimateMm}
        aria-valuetext={formatSize(estimateMm)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={onLayout}
        style={styles.slider}
      >
        <View style={styles.ruler}>
          {isRevealed ? (
            <View
              style={[
                styles.correctRange,
                {
                  left: toPercentage(round.minCorrectMm),
                  width: toPercentage(round.maxCorrectMm - round.minCorrectMm),
                },
              ]}
            />
          ) : (
            <View style={[styles.filledRange, { width: toPercentage(estimateMm) }]} />
          )}
          <View style={styles.ticks}>
            {Array.from({ length: TICK_COUNT }, (_, index) => (
              <View
                key={index}
                style={[styles.tick, index % TICKS_PER_MAJOR_TICK === 0 && styles.majorTick]}
              />
            ))}
          </View>
          <View
            style={[
              styles.thumb,
              isRevealed && styles.revealedThumb,
              { left: toPercentage(estimateMm) },
            ]}
          />
        </View>
        <View style={styles.labels}>
          <QuizText variant="caption" style={styles.label}>
            0
          </QuizText>
          <QuizText variant="caption" align="center" style={styles.label}>
            {formatSize(maxMm / 2)}
          </QuizText>
          <QuizText variant="caption" align="right" style={styles.label}>
            {formatSize(maxMm)}
          </QuizText>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  slider: { gap: 6, paddingTop: 8, paddingHorizontal: THUMB_SIZE / 2, cursor: 'pointer' },
  ruler: { height: RULER_HEIGHT, borderRadius: 3, backgroundColor: colors.rewardTint },
  filledRange: { height: RULER_HEIGHT, borderRadius: 3, backgroundColor: colors.rewardOnDeep },
  correctRange: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.secondary },
  ticks: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  tick: { width: 1, height: 7, backgroundColor: colors.rewardText },
  majorTick: { height: 14 },
  thumb: {
    position: 'absolute',
    top: (RULER_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
  revealedThumb: { width: 10, marginLeft: -5, borderWidth: 2, backgroundColor: colors.report },
  labels: { flexDirection: 'row', marginHorizontal: -4 },
  label: { flex: 1 },
}));
