import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CodeScreen } from '@/screens/onboarding/CodeScreen';
import { EmailScreen } from '@/screens/onboarding/EmailScreen';

import type { SignInParamList } from './types';

const Stack = createNativeStackNavigator<SignInParamList>();

export function SignInNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
