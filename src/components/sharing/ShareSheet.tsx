import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button, type IconName, Sheet } from '@/components/base';
import { useFeedback } from '@/hooks';
import { useBuildLink } from '@/hooks/sharing/useBuildLink';
import { useShareCardMutation } from '@/hooks/sharing/useShareCardMutation';
import { useServices } from '@/services';
import type { ShareTarget } from '@/services/sharing';
import { createStyles, lightTheme, ThemeOverride } from '@/styles';

import { SHARE_CARD_SIZE, ShareCard } from './ShareCard';
import type { SharedItem } from './sharedItem';
import { ShareTargetButton } from './ShareTargetButton';

const PREVIEW_HEIGHT_FRACTION = 0.42;

const TARGETS: { target: ShareTarget; icon: IconName }[] = [
  { target: 'instagramStory', icon: 'instagram' },
  { target: 'whatsapp', icon: 'whatsapp' },
  { target: 'system', icon: 'share-variant' },
  { target: 'cardOnly', icon: 'image-outline' },
];

interface ShareSheetProps {
  isVisible: boolean;
  item: SharedItem;
  onClose: () => void;
}

export function ShareSheet({ isVisible, item, onClose }: ShareSheetProps) {
  const { t } = useTranslation('sharing');
  return (
    <Sheet isVisible={isVisible} title={t(`titles.${item.type}`)} onClose={onClose}>
      <ShareOptions item={item} onClose={onClose} />
    </Sheet>
  );
}

function ShareOptions({ item, onClose }: Omit<ShareSheetProps, 'isVisible'>) {
  const { t } = useTranslation('sharing');
  const styles = useStyles();
  const { clipboard } = useServices();
  const { showError, showSuccess } = useFeedback();
  const url = useBuildLink()(item.type, item.id);
  const message = [item.title, item.description].filter(Boolean).join('\n');
  const sharing = useShareCardMutation({ message, url }, onClose);
  const cardRef = useRef<View>(null);
  // A capture before the photo has loaded would have an empty frame.
  const [isCardReady, setIsCardReady] = useState(item.photoKey === null);

  const previewHeight = useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION;
  const scale = previewHeight / SHARE_CARD_SIZE.height;

  function shareCard(target: ShareTarget) {
    if (cardRef.current) sharing.mutate({ target, cardView: cardRef.current });
  }

  function copyLink() {
    onClose();
    clipboard.copyText(url).then(() => showSuccess(t('linkCopied')), showError);
  }

  return (
    <>
      <View
        accessible
        role="img"
        accessibilityLabel={t('preview', { title: item.title })}
        style={[styles.preview, { width: SHARE_CARD_SIZE.width * scale, height: previewHeight }]}
      >
        <View aria-hidden style={{ transform: [{ scale }] }}>
          <ThemeOverride value={lightTheme}>
            <ShareCard
              ref={cardRef}
              item={item}
              url={url}
              onPhotoLoadEnd={() => setIsCardReady(true)}
            />
          </ThemeOverride>
        </View>
      </View>
      <View style={styles.targets}>
        {TARGETS.map(({ target, icon }) => (
          <ShareTargetButton
            key={target}
            icon={icon}
            label={t(`targets.${target}`)}
            isLoading={sharing.isPending && sharing.variables.target === target}
            isDisabled={!isCardReady || sharing.isPending}
            onPress={() => shareCard(target)}
          />
        ))}
      </View>
      <Button label={t('copyLink')} icon="link-variant" variant="outline" onPress={copyLink} />
    </>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  preview: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.row,
  },
  targets: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.xs },
}));
