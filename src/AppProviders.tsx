import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { type ReactNode, use, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/base/OverlayHost';
import { UnsentResultSender } from '@/components/games/UnsentResultSender';
import { createOverlayStore, OverlayContext } from '@/feedback/overlayStore';
import { LiveEventsProvider } from '@/hooks/live/LiveEventsProvider';
import { UploadQueueProvider } from '@/hooks/queue';
import { useQueryManagers } from '@/hooks/useQueryManagers';
import { createI18n } from '@/i18n/createI18n';
import { resolveLanguage } from '@/i18n/languages';
import { type Services, ServicesProvider } from '@/services';
import { SessionContext } from '@/session/contexts';
import { SessionProvider } from '@/session/SessionProvider';
import { SettingsProvider } from '@/settings/SettingsProvider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Everything that a screen needs, except navigation. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const [i18n] = useState(() => createI18n(resolveLanguage(services.locale.getLanguageCodes())));
  const [overlayStore] = useState(createOverlayStore);
  useQueryManagers(services);

  return (
    <ServicesProvider services={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <OverlayContext value={overlayStore}>
              <ActionSheetProvider>
                <SettingsProvider>
                  <SessionProvider>
                    <SignedInProviders>{children}</SignedInProviders>
                  </SessionProvider>
                </SettingsProvider>
              </ActionSheetProvider>
              <OverlayHost />
            </OverlayContext>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesProvider>
  );
}

function SignedInProviders({ children }: { children: ReactNode }) {
  if (!use(SessionContext)) return children;
  return (
    <LiveEventsProvider>
      <UploadQueueProvider>{children}</UploadQueueProvider>
      <UnsentResultSender />
    </LiveEventsProvider>
  );
}
