import { StatusBar } from 'expo-status-bar';

import { AppProviders } from '@/AppProviders';
import { ErrorBoundary } from '@/components/base/ErrorBoundary';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useDeferredLinks } from '@/navigation/useDeferredLinks';
import type { Services } from '@/services';
import { useAppFonts } from '@/styles/useAppFonts';

export function App({ services }: { services: Services }) {
  const areFontsReady = useAppFonts();
  const links = useDeferredLinks(services.links);

  return (
    <AppProviders services={services}>
      <StatusBar style="auto" />
      <ErrorBoundary onError={services.crashReporter.reportError}>
        {areFontsReady && <RootNavigator links={links} />}
      </ErrorBoundary>
    </AppProviders>
  );
}
