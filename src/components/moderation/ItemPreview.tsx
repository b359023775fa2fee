import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMediaUrl } from '@/api/media';
import type { ModeratedItem } from '@/api/moderation';
import { Icon, PressableScale, RemotePhoto, Text } from '@/components/base';
import { AudioPlayerBar } from '@/components/stories/AudioPlayerBar';
import { useModeratedItem } from '@/hooks/moderation/useModeratedItem';
import { useServices } from '@/services';
import { createStyles } from '@/styles';

/** The content that a moderator judges: the uncropped photo, the text or the recording. */
export function ItemPreview({ item }: { item: ModeratedItem }) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const { config } = useServices();
  const { title, byline, openItem } = useModeratedItem(item);
  const { itemType, photoKey, text, audioKey, durationSec } = item;

  return (
    <>
      <PressableScale
        accessibilityLabel={[t('queue.open', { title }), byline, text].filter(Boolean).join(', ')}
        onPress={openItem}
        style={styles.preview}
      >
        {photoKey && <RemotePhoto photoKey={photoKey} contentFit="contain" style={styles.photo} />}
        <View style={styles.heading}>
          <View style={styles.texts}>
            <Text variant="overline">{t(`itemTypes.${itemType}`)}</Text>
            <Text variant="subtitle">{title}</Text>
            <Text variant="caption">{byline}</Text>
          </View>
          <Icon name="chevron-right" color="muted" />
        </View>
        {text ? <Text>{text}</Text> : null}
      </PressableScale>
      {audioKey && (
        <AudioPlayerBar
          uri={getMediaUrl(config.apiUrl, audioKey)}
          durationSec={durationSec ?? 0}
          title={title}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  preview: { gap: spacing.sm },
  photo: { aspectRatio: 4 / 3, marginBottom: spacing.xs, borderRadius: radii.control },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
}));
