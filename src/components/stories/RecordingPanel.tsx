import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, PressableScale, Text } from '@/components/base';
import { useFormat } from '@/hooks';
import { MAX_STORY_DURATION_MS, type RecorderState } from '@/hooks/stories/useStoryRecorder';
import { createStyles } from '@/styles';

import { LevelMeter } from './LevelMeter';

interface RecordingPanelProps {
  state: Exclude<RecorderState, { phase: 'recorded' }>;
  onStart: () => void;
  onStop: () => void;
}

export function RecordingPanel({ state, onStart, onStop }: RecordingPanelProps) {
  const { t } = useTranslation('stories');
  const styles = useStyles();
  const { formatDuration } = useFormat();
  const isRecording = state.phase === 'recording';
  const problem = state.phase === 'idle' ? state.problem : undefined;
  const buttonLabel = t(isRecording ? 'recorder.stop' : 'recorder.start');

  return (
    <Card style={styles.panel}>
      <Text role="timer" variant="title" style={styles.time}>
        {formatDuration(isRecording ? Math.floor(state.durationMs / 1000) : 0)}
        <Text variant="subtitle" color="muted">
          {` / ${formatDuration(MAX_STORY_DURATION_MS / 1000)}`}
        </Text>
      </Text>
      <LevelMeter levels={isRecording ? state.levels : []} />
      <PressableScale
        accessibilityLabel={buttonLabel}
        disabled={state.phase === 'starting'}
        onPress={() => (isRecording ? onStop() : onStart())}
        style={styles.control}
      >
        <View style={[styles.button, isRecording && styles.stopButton]}>
          <Icon name={isRecording ? 'stop' : 'microphone'} size={34} color="onPrimary" />
        </View>
        <Text variant="label" align="center">
          {buttonLabel}
        </Text>
      </PressableScale>
      {problem && (
        <Text role="alert" variant="caption" color="error" align="center">
          {t(`recorder.${problem}`)}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  panel: { alignItems: 'center', gap: spacing.ms },
  time: { fontVariant: ['tabular-nums'] },
  control: { alignItems: 'center', gap: spacing.sm },
  button: { padding: 19, borderRadius: radii.round, backgroundColor: colors.primary },
  stopButton: { backgroundColor: colors.error },
}));
