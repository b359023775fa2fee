import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button, Card, QrCode, Text } from '@/components/base';
import { useFeedback, useSession } from '@/hooks';
import { useBuildLink } from '@/hooks/sharing/useBuildLink';
import { useShareLink } from '@/hooks/sharing/useShareLink';
import { useServices } from '@/services';
import { createStyles } from '@/styles';

/** With less room beside the QR code, the code moves below the text. */
const MIN_TEXT_WIDTH = 160;

export function InviteCard() {
  const { t } = useTranslation(['friends', 'common']);
  const styles = useStyles();
  const { clipboard } = useServices();
  const { showError, showSuccess } = useFeedback();
  const { inviteCode } = useSession().user;
  const { fontScale } = useWindowDimensions();
  const shareLink = useShareLink();
  const url = useBuildLink()('invite', inviteCode);

  return (
    <Card variant="deep" style={styles.card}>
      <View style={styles.top}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="overline" color="onDeepMuted">
            {t('invite.title')}
          </Text>
          <Text
            selectable
            variant="title"
            color="onDeep"
            accessibilityLabel={[...inviteCode].join(' ')}
          >
            {`${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`}
          </Text>
          <Text variant="caption" color="onDeepMuted">
            {t('invite.hint')}
          </Text>
        </View>
        <QrCode value={url} size={96} accessibilityLabel={t('invite.qrLabel')} />
      </View>
      <View style={styles.actions}>
        <Button
          label={t('common:copy')}
          icon="content-copy"
          variant="outline"
          size="small"
          onPress={() =>
            void clipboard
              .copyText(inviteCode)
              .then(() => showSuccess(t('invite.copied')), showError)
          }
          style={styles.action}
        />
        <Button
          label={t('common:share')}
          icon="share-variant"
          variant="outline"
          size="small"
          onPress={() =>
            void shareLink({ message: t('invite.message', { code: inviteCode }), url })
          }
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.ms,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
