import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, ProgressBar, Text } from '@/components/base';
import { useFormat } from '@/hooks';
import { usePlayback } from '@/hooks/stories/usePlayback';
import { createStyles } from '@/styles';

interface AudioPlayerBarProps {
  uri: string;
  durationSec: number;
  /** Names the recording for screen readers. */
  title: string;
}

export function AudioPlayerBar({ uri, durationSec, title }: AudioPlayerBarProps) {
  const { t } = useTranslation('stories');
  const styles = useStyles();
  const { formatDuration } = useFormat();
  const { status, togglePlayback } = usePlayback(uri);
  const isPlaying = status?.state === 'playing' || status?.state === 'loading';
  const positionSec = status?.state === 'ended' ? 0 : (status?.positionMs ?? 0) / 1000;

  return (
    <View style={styles.player}>
      <View style={styles.controls}>
        <IconButton
          variant="primary"
          icon={isPlaying ? 'pause' : 'play'}
          accessibilityLabel={t(isPlaying ? 'player.pause' : 'player.play', { title })}
          onPress={togglePlayback}
        />
        <ProgressBar
          value={positionSec / Math.max(1, durationSec)}
          accessibilityLabel={t('player.position')}
          style={styles.progress}
        />
        <Text variant="captionStrong" color="muted" style={styles.time}>
          {formatDuration(positionSec > 0 ? positionSec : durationSec)}
        </Text>
      </View>
      {status?.state === 'failed' && (
        <Text role="alert" variant="caption" color="error">
          {t('player.failed')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  player: { gap: spacing.xs },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  progress: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
}));
