import Confetti from '@assets/games/result/confetti.svg';
import Stage from '@assets/games/result/stage.svg';
import crownIcon from '@iconify-icons/fluent-emoji-flat/crown';
import trophyIcon from '@iconify-icons/fluent-emoji-flat/trophy';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FluentEmoji } from '@/components/art/FluentEmoji';
import { Gradient } from '@/components/base/Gradient';
import { IconButton } from '@/components/base/IconButton';
import { Text } from '@/components/base/Text';
import { createStyles, MIN_TARGET_SIZE, spacing } from '@/styles';
import { gameColors } from '@/styles/tokens/gameColors';

import { GameMascot } from './GameMascot';
import type { GameId } from './types';

const MASCOT_SIZE_RANGE = { min: 64, max: 130 };
/** The screen height that the text, the sheet and the footer need; the mascot gets half the rest. */
const RESERVED_HEIGHT = 530;
const SHEET_OVERLAP = 40;
const CELEBRATION_SPRING = { duration: 900, dampingRatio: 0.55 };

interface GameStageProps {
  game: GameId;
  overline: string;
  title: string;
  isCelebrating?: boolean;
  onClose?: () => void;
  footer: ReactNode;
  children?: ReactNode;
}

/** The layout around a run: the game's mascot on a stage, a sheet and pinned buttons. */
export function GameStage(props: GameStageProps) {
  const { game, overline, title, isCelebrating = false, onClose, footer, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const spareHeight = useWindowDimensions().height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const mascotSize = Math.min(
    Math.max(spareHeight / 2, MASCOT_SIZE_RANGE.min),
    MASCOT_SIZE_RANGE.max,
  );

  const celebration = useSharedValue(0);
  useEffect(() => {
    celebration.set(isCelebrating ? withSpring(1, CELEBRATION_SPRING) : 0);
  }, [celebration, isCelebrating]);
  const celebrationStyle = useAnimatedStyle(() => ({
    opacity: Math.min(celebration.get(), 1),
    transform: [{ translateY: (celebration.get() - 1) * 48 }],
  }));

  return (
    <View style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Gradient colors={gameColors.stage} />
            <Stage width="100%" height="100%" style={StyleSheet.absoluteFill} />
          </View>
          <View style={styles.titles}>
            <View style={styles.overline}>
              <Text
                variant="overline"
                color="onDeepMuted"
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {overline}
              </Text>
            </View>
            <Text role="heading" variant="title" color="onDeep" align="center">
              {title}
            </Text>
          </View>
          <View aria-hidden style={[styles.scene, { paddingTop: mascotSize * 0.3 }]}>
            <Animated.View style={[styles.confetti, celebrationStyle]}>
              <Confetti width="100%" height="100%" />
            </Animated.View>
            <View>
              <GameMascot game={game} size={mascotSize} />
              <Animated.View style={[StyleSheet.absoluteFill, celebrationStyle]}>
                <FluentEmoji icon={crownIcon} size={mascotSize * 0.38} style={styles.crown} />
                <FluentEmoji icon={trophyIcon} size={mascotSize * 0.45} style={styles.trophy} />
              </Animated.View>
            </View>
          </View>
        </View>
        <View style={styles.sheet}>{children}</View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.ms }]}>{footer}</View>
      {onClose && (
        <IconButton
          icon="close"
          variant="darkGlass"
          accessibilityLabel={t('close')}
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + spacing.sm }]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: SHEET_OVERLAP + 20,
    overflow: 'hidden',
    backgroundColor: colors.deepGreen,
  },
  titles: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.md },
  // As tall as the close button beside it, so that the title can use the full width.
  overline: {
    justifyContent: 'flex-end',
    minHeight: MIN_TARGET_SIZE,
    paddingBottom: 2,
    paddingHorizontal: MIN_TARGET_SIZE + spacing.xs,
  },
  scene: { alignSelf: 'stretch', alignItems: 'center' },
  confetti: { ...StyleSheet.absoluteFill, bottom: '12%' },
  crown: { position: 'absolute', top: '-20%', left: '34%', transform: [{ rotate: '12deg' }] },
  trophy: { position: 'absolute', bottom: 0, left: '104%' },
  sheet: {
    gap: spacing.ms,
    minHeight: SHEET_OVERLAP,
    marginTop: -SHEET_OVERLAP,
    padding: spacing.md,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  closeButton: { position: 'absolute', left: spacing.md },
}));
