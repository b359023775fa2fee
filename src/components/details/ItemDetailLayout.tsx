import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Planting } from '@/api/plantings';
import type { ReportType } from '@/api/reports';
import { Illustration } from '@/components/art';
import { Button, IconButton, Notice, Screen, Text } from '@/components/base';
import { LocationPreview } from '@/components/map/LocationPreview';
import { FlagSheet } from '@/components/moderation/FlagSheet';
import { QueueStatusCard } from '@/components/queue/QueueStatusCard';
import type { SharedItem } from '@/components/sharing/sharedItem';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { type MenuAction, useActionMenu } from '@/hooks';
import { useQueueMediaUri } from '@/hooks/queue';
import type { RootParamList } from '@/navigation/types';
import type { QueueItem } from '@/queue';
import { createStyles } from '@/styles';

import { DetailPhoto } from './DetailPhoto';

interface ItemDetailLayoutProps {
  screenTitle: string;
  record: Pick<Planting, 'lat' | 'lng' | 'isOwn' | 'isHidden'>;
  /** Also gives the heading and the photo. */
  sharedItem: SharedItem & { type: 'report' | 'planting' };
  /** Names the pin, and the picture that stands in for a missing photo. */
  artName: ReportType | 'planting';
  subtitle: ReactNode;
  /** False for a record that has no pin and no public page. */
  isOnMap: boolean;
  unsentItem: QueueItem | undefined;
  deleteAction: MenuAction;
  children: ReactNode;
}

/** The detail screen of a report or a planting. */
export function ItemDetailLayout({
  screenTitle,
  record: { lat, lng, isOwn, isHidden },
  sharedItem,
  artName,
  subtitle,
  isOnMap,
  unsentItem,
  deleteAction,
  children,
}: ItemDetailLayoutProps) {
  const { t } = useTranslation(['queue', 'common']);
  const styles = useStyles();
  const navigation = useNavigation<NativeStackNavigationProp<RootParamList>>();
  const showActionMenu = useActionMenu();
  const localPhotoUri = useQueueMediaUri(unsentItem);
  const [openSheet, setOpenSheet] = useState<'share' | 'flag' | null>(null);
  const isPublic = isOnMap && !isHidden;
  const flagAction: MenuAction = {
    label: t('detail.flag'),
    icon: 'flag-outline',
    onPress: () => setOpenSheet('flag'),
  };

  const menuButton = (
    <IconButton
      icon="dots-horizontal"
      accessibilityLabel={t('detail.more')}
      onPress={() => showActionMenu({ actions: [isOwn ? deleteAction : flagAction] })}
    />
  );
  const shareControls = (
    <>
      {unsentItem && (
        <Text variant="caption" align="center" maxFontSizeMultiplier={1.3}>
          {t('detail.shareUnavailable')}
        </Text>
      )}
      <Button
        icon="share-variant"
        label={t('common:share')}
        isDisabled={unsentItem !== undefined}
        onPress={() => setOpenSheet('share')}
      />
    </>
  );

  return (
    <Screen
      title={screenTitle}
      headerRight={unsentItem ? undefined : menuButton}
      footer={isPublic && shareControls}
    >
      <DetailPhoto
        title={sharedItem.title}
        uri={localPhotoUri}
        photoKey={sharedItem.photoKey}
        fallback={<Illustration name={artName} />}
      />
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {sharedItem.title}
        </Text>
        {subtitle}
      </View>
      {unsentItem && <QueueStatusCard itemId={unsentItem.id} />}
      {isHidden && <Notice tone="report" icon="eye-off-outline" message={t('detail.hidden')} />}
      {children}
      <View style={styles.location}>
        <Text role="heading" variant="overline">
          {t('form.location')}
        </Text>
        <LocationPreview coordinate={{ lat, lng }} pinImageName={artName} />
        {isPublic && (
          <Button
            variant="secondary"
            size="small"
            icon="map-outline"
            label={t('detail.showOnMap')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Map', params: { lat, lng } })}
          />
        )}
      </View>
      <ShareSheet
        isVisible={openSheet === 'share'}
        item={sharedItem}
        onClose={() => setOpenSheet(null)}
      />
      <FlagSheet
        isVisible={openSheet === 'flag'}
        itemType={sharedItem.type}
        itemId={sharedItem.id}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { gap: 2 },
  location: { gap: spacing.sm },
}));
