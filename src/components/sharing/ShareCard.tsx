import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo, TreePortrait } from '@/components/art';
import { Gradient, QrCode, RemotePhoto, Text } from '@/components/base';
import type { TextProps } from '@/components/base/Text';
import { createStyles, useTheme } from '@/styles';

import type { SharedItem } from './sharedItem';

/** A third of the captured size, which makes the capture sharp on a 3x screen. */
export const SHARE_CARD_SIZE = { width: 360, height: 640 };

interface ShareCardProps {
  ref: Ref<View>;
  item: SharedItem;
  url: string;
  onPhotoLoadEnd: () => void;
}

/** The card has a fixed size, so its text ignores the system's text size. */
function CardText(props: TextProps) {
  return <Text {...props} allowFontScaling={false} />;
}

/** The picture that is shared. Its padding keeps the content clear of Instagram's controls. */
export function ShareCard({ ref, item, url, onPhotoLoadEnd }: ShareCardProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const crownForm = item.crownForm ?? (item.type === 'tree' ? null : 'oak');

  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <Gradient colors={[colors.deepGreenLight, colors.deepGreen]} />
      <View style={styles.sheet}>
        <RemotePhoto
          photoKey={item.photoKey}
          isAnimated={false}
          fallback={
            <TreePortrait crownForm={crownForm} hasBackdrop style={StyleSheet.absoluteFill} />
          }
          onLoadEnd={onPhotoLoadEnd}
          style={styles.photo}
        />
        <View style={styles.texts}>
          <CardText variant="overline" color="primary">
            {t(`card.types.${item.type}`)}
          </CardText>
          <CardText variant="section" numberOfLines={2}>
            {item.title}
          </CardText>
          {item.description ? (
            <CardText variant="caption" color="text" numberOfLines={8}>
              {item.description}
            </CardText>
          ) : null}
        </View>
      </View>
      <View style={styles.footer}>
        <View style={styles.invitation}>
          <View style={styles.brand}>
            <View style={styles.logo}>
              <Logo size={26} />
            </View>
            <CardText variant="section" color="onDeep">
              {t('common:appName')}
            </CardText>
          </View>
          <CardText variant="caption" color="onDeepMuted">
            {t('card.scanHint')}
          </CardText>
        </View>
        <QrCode value={url} size={80} accessibilityLabel={url} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    ...SHARE_CARD_SIZE,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 64,
    paddingBottom: 56,
    backgroundColor: colors.deepGreen,
  },
  sheet: {
    flex: 1,
    padding: spacing.sm,
    borderRadius: radii.hero,
    backgroundColor: colors.surface,
  },
  photo: { flex: 1, borderRadius: radii.row },
  texts: { gap: 2, padding: spacing.sm, paddingTop: spacing.ms },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  invitation: { flex: 1, gap: spacing.sm },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  logo: { padding: 5, borderRadius: radii.control, backgroundColor: colors.surface },
}));
