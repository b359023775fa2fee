import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppNotices } from '@/components/notices/AppNotices';
import { AccountSetupScreen } from '@/screens/onboarding/AccountSetupScreen';
import type { LinkSource } from '@/services';
import { SessionContext } from '@/session/contexts';

import { createLinking } from './linking';
import { stackRoutes } from './routes';
import { SignInNavigator } from './SignInNavigator';
import { TabNavigator } from './TabNavigator';
import type { RootParamList } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootParamList>();

/** Links take effect only in the last container, so one opened earlier resumes after onboarding. */
export function RootNavigator({ links }: { links: LinkSource }) {
  const { t } = useTranslation();
  const session = use(SessionContext);
  const theme = useNavigationTheme();
  const [linking] = useState(() => createLinking(links));
  const [needsSetup, setNeedsSetup] = useState(session?.user.displayName === null);
  const documentTitle = { formatter: () => t('appName') };

  if (!session) {
    return (
      <NavigationContainer theme={theme} documentTitle={documentTitle}>
        <SignInNavigator />
      </NavigationContainer>
    );
  }
  if (needsSetup) return <AccountSetupScreen onDone={() => setNeedsSetup(false)} />;
  return (
    <NavigationContainer theme={theme} documentTitle={documentTitle} linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {stackRoutes.map(([name, { component, options }]) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      <AppNotices />
    </NavigationContainer>
  );
}
