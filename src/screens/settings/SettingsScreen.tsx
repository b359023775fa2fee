import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/art';
import { ListRow, Screen, Sheet, SummaryCard, Switch, Text } from '@/components/base';
import { AccountSection } from '@/components/settings/AccountSection';
import { DisplayNameForm } from '@/components/settings/DisplayNameForm';
import { LanguageSheet } from '@/components/settings/LanguageSheet';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { useFeedback, useSession, useSettings } from '@/hooks';
import type { RootScreenProps } from '@/navigation/types';
import { useServices } from '@/services';
import { createStyles } from '@/styles';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'moderation']);
  const styles = useStyles();
  const { config } = useServices();
  const { user } = useSession();
  const { settings, updateSettings } = useSettings();
  const { showError } = useFeedback();
  const [openSheet, setOpenSheet] = useState<'displayName' | 'language' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen title={t('title')}>
      <SummaryCard picture={<Avatar userId={user.id} size={56} />}>
        <Text variant="section" color="onDeep">
          {user.displayName}
        </Text>
        <Text variant="caption" color="onDeepMuted">
          {user.email}
        </Text>
      </SummaryCard>

      <SettingsSection title={t('sections.profile')}>
        <ListRow
          icon="pencil-outline"
          title={t('displayName')}
          value={user.displayName ?? undefined}
          onPress={() => setOpenSheet('displayName')}
        />
        <ListRow
          icon="home-map-marker"
          title={t('homeArea.title')}
          value={user.homeArea?.cityName ?? t('homeArea.notSet')}
          onPress={() => navigation.navigate('HomeArea')}
        />
        <ListRow
          icon="account-cancel-outline"
          title={t('moderation:blocks.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </SettingsSection>

      <SettingsSection title={t('sections.app')}>
        <Switch
          icon="signal"
          label={t('mobileData.label')}
          description={t('mobileData.description')}
          value={settings.photosOnMobileData}
          onValueChange={(photosOnMobileData) =>
            void updateSettings({ photosOnMobileData }).catch(showError)
          }
          style={styles.switchRow}
        />
        <ListRow
          icon="translate"
          title={t('language')}
          value={t(`languages.${settings.language ?? 'device'}`)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="heart-outline"
          title={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </SettingsSection>

      <AccountSection />
      <Text variant="caption" align="center">
        {t('version', { version: config.version })}
      </Text>

      <Sheet isVisible={openSheet === 'displayName'} title={t('displayName')} onClose={closeSheet}>
        <DisplayNameForm onSaved={closeSheet} />
      </Sheet>
      <LanguageSheet isVisible={openSheet === 'language'} onClose={closeSheet} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  switchRow: { paddingVertical: spacing.ms, paddingHorizontal: spacing.md },
}));
