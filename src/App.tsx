import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { AppProviders } from '@/AppProviders';
import { ErrorBoundary } from '@/components/base/ErrorBoundary';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useDeferredLinks } from '@/navigation/useDeferredLinks';
import { type LinkSource, type Services, useServices } from '@/services';
import { useAppFonts } from '@/styles/useAppFonts';

/** Hides the splash screen outside the error boundary, so that a failed first render shows too. */
function AppContent({ links }: { links: LinkSource }) {
  const { crashReporter, splashScreen } = useServices();
  useEffect(() => splashScreen.hide(), [splashScreen]);

  return (
    <ErrorBoundary onError={crashReporter.reportError}>
      <RootNavigator links={links} />
    </ErrorBoundary>
  );
}

export function App({ services }: { services: Services }) {
  const areFontsReady = useAppFonts();
  const links = useDeferredLinks(services.links);

  return (
    <AppProviders services={services}>
      <StatusBar style="auto" />
      {areFontsReady && <AppContent links={links} />}
    </AppProviders>
  );
}
