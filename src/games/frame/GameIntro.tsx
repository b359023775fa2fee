import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/base/Button';
import type { IconName } from '@/components/base/Icon';
import { IconBadge } from '@/components/base/IconBadge';
import { Notice } from '@/components/base/Notice';
import { Text } from '@/components/base/Text';
import { createStyles } from '@/styles';

import { GameStage } from './GameStage';
import type { Challenge, GameId } from './types';

const STEPS = ['goal', 'rule', 'tip'] as const;

const STEP_ICONS: Record<GameId, Record<(typeof STEPS)[number], IconName>> = {
  flight: { goal: 'gesture-tap', rule: 'alert-outline', tip: 'flag-checkered' },
  waste: { goal: 'trash-can-outline', rule: 'timer-outline', tip: 'information-outline' },
  leaf: { goal: 'leaf', rule: 'timer-outline', tip: 'magnify' },
  size: { goal: 'ruler', rule: 'timer-outline', tip: 'bullseye-arrow' },
};

interface GameIntroProps {
  game: GameId;
  challenge?: Challenge;
  isStarting: boolean;
  onStart: () => void;
  onClose?: () => void;
  /** Shown below the Play button. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function GameIntro(props: GameIntroProps) {
  const { game, challenge, isStarting, onStart, onClose, footer, children } = props;
  const { t } = useTranslation('games');
  const styles = useStyles();
  const name = challenge?.challenger.displayName ?? t('challenge.unnamed');
  return (
    <GameStage
      game={game}
      overline={challenge ? t(`names.${game}`) : t('howTo.title')}
      title={challenge ? t('challenge.title', { name }) : t(`names.${game}`)}
      onClose={onClose}
      footer={
        <>
          <Button label={t('play')} icon="play" isLoading={isStarting} onPress={onStart} />
          {footer}
        </>
      }
    >
      {challenge && (
        <Notice
          tone="reward"
          icon="trophy"
          title={t('challenge.scoreToBeat', {
            score: t(`scoreWithUnit.${game}`, { count: challenge.challengerScore }),
          })}
          message={t(game === 'flight' ? 'challenge.sameRoute' : 'challenge.sameRounds', { name })}
        />
      )}
      {STEPS.map((step) => (
        <View key={step} style={styles.step}>
          <IconBadge icon={STEP_ICONS[game][step]} size={40} />
          <Text style={styles.stepText}>{t(`howTo.${game}.${step}`)}</Text>
        </View>
      ))}
      {children}
    </GameStage>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  stepText: { flex: 1, lineHeight: 22 },
}));
