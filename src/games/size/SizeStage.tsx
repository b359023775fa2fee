import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useLayoutSize } from '@/games/quiz/layout';
import { Picture } from '@/games/quiz/Picture';
import { QuizText } from '@/games/quiz/QuizText';
import { createStyles } from '@/styles';

import type { SizeRound } from './estimate';
import { SIZE_PICTURES } from './sizePictures';
import { getFittingScale, getProportions, scaleSize, type StageLayout } from './stageScale';
import { useFormatSize } from './useFormatSize';

const MIN_REFERENCE_WIDTH = 92;
const CAPTION_HEIGHT = 42;
/** The space beside or above the subject that its measuring line takes. */
const MEASURE_MARGIN = 16;
const PICTURE_GAP = 30;
const DRAG_TIMING = { duration: 90 };
const REVEAL_TIMING = { duration: 700 };

interface SizeStageProps {
  round: SizeRound;
  estimateMm: number;
  isRevealed: boolean;
  /** Outlines the estimate around or inside the true size. */
  isEstimateWrong: boolean;
}

/** Draws the subject and the reference to one scale. Remount it for each round. */
export function SizeStage({ round, estimateMm, isRevealed, isEstimateWrong }: SizeStageProps) {
  const { t } = useTranslation('quiz');
  const styles = useStyles();
  const { width, height, onLayout } = useLayoutSize();
  const formatReferenceSize = useFormatSize(round.referenceSizeMm);
  const subject = SIZE_PICTURES[round.subject];
  const { maxMm } = round.slider;
  const layout: StageLayout = {
    available: {
      width: width - PICTURE_GAP - MEASURE_MARGIN,
      height: height - CAPTION_HEIGHT - MEASURE_MARGIN,
    },
    minReferenceWidth: MIN_REFERENCE_WIDTH,
    referenceMm: scaleSize(getProportions(round.reference), round.referenceSizeMm),
    subjectProportions: getProportions(round.subject),
  };

  // While the player drags, the view zooms out more slowly than the subject grows.
  const targetSizeMm = isRevealed ? round.sizeMm : estimateMm;
  const targetFitMm = isRevealed
    ? Math.max(round.sizeMm, estimateMm)
    : Math.sqrt(estimateMm * maxMm);
  const subjectSizeMm = useSharedValue(targetSizeMm);
  const fitMm = useSharedValue(targetFitMm);
  useEffect(() => {
    const timing = isRevealed ? REVEAL_TIMING : DRAG_TIMING;
    subjectSizeMm.set(withTiming(targetSizeMm, timing));
    fitMm.set(withTiming(targetFitMm, timing));
  }, [fitMm, isRevealed, subjectSizeMm, targetFitMm, targetSizeMm]);

  const scale = useDerivedValue(() => getFittingScale(layout, fitMm.get()));
  const outlineSizeMm = isEstimateWrong ? estimateMm : 0;
  const referenceStyle = useAnimatedStyle(() => scaleSize(layout.referenceMm, scale.get()));
  const subjectStyle = useAnimatedStyle(() =>
    scaleSize(layout.subjectProportions, subjectSizeMm.get() * scale.get()),
  );
  const outlineStyle = useAnimatedStyle(() =>
    scaleSize(layout.subjectProportions, outlineSizeMm * scale.get()),
  );
  const columnStyle = useAnimatedStyle(() => ({
    width:
      layout.subjectProportions.width * Math.max(subjectSizeMm.get(), outlineSizeMm) * scale.get(),
  }));

  return (
    <View style={styles.stage} onLayout={onLayout}>
      <View style={styles.pictures}>
        <View style={styles.referenceColumn}>
          <Animated.View style={referenceStyle}>
            <Picture source={SIZE_PICTURES[round.reference].source} />
          </Animated.View>
          <View style={styles.caption}>
            <QuizText variant="small">{t(`size.references.${round.reference}`)}</QuizText>
            <QuizText variant="small">{formatReferenceSize(round.referenceSizeMm)}</QuizText>
          </View>
        </View>
        <Animated.View style={[styles.subjectColumn, columnStyle]}>
          <Animated.View style={subjectStyle}>
            <Picture source={subject.source} />
            <View style={styles[`${subject.measuredSide}Measure`]} />
          </Animated.View>
          {outlineSizeMm > 0 && <Animated.View style={[styles.outline, outlineStyle]} />}
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  stage: { flex: 1, marginHorizontal: spacing.md },
  pictures: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
  },
  referenceColumn: { alignItems: 'center', minWidth: MIN_REFERENCE_WIDTH },
  caption: { alignItems: 'center', justifyContent: 'center', height: CAPTION_HEIGHT },
  subjectColumn: {
    alignItems: 'center',
    marginRight: MEASURE_MARGIN,
    marginBottom: CAPTION_HEIGHT,
  },
  heightMeasure: {
    position: 'absolute',
    top: 0,
    right: -12,
    bottom: 0,
    width: 8,
    borderWidth: 2,
    borderLeftWidth: 0,
    borderColor: colors.heading,
  },
  widthMeasure: {
    position: 'absolute',
    top: -12,
    right: 0,
    left: 0,
    height: 8,
    borderWidth: 2,
    borderBottomWidth: 0,
    borderColor: colors.heading,
  },
  outline: {
    position: 'absolute',
    bottom: 0,
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: colors.report,
    borderRadius: radii.sm,
  },
}));
