import { NavigationContainer } from '@react-navigation/native';
import { notifyManager } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { App } from '@/App';
import { AppProviders } from '@/AppProviders';
import { saveSession } from '@/session/sessionStorage';

import { buildProfile } from '../dev/server/factories';
import { createTestEnvironment, type TestEnvironment } from './createTestEnvironment';

// Time passes only inside `act`, `waitFor` and `findBy`, so no result depends on the machine's speed.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());
// The default of one second is shorter than some of the app's own delays.
configure({ asyncUtilTimeout: 15_000 });
// The default scheduler is a timer, which would update components after `act` has returned.
notifyManager.setScheduler(queueMicrotask);

interface RenderOptions {
  /** Pass one to prepare the server or the device first, or to relaunch on the same storage. */
  environment?: TestEnvironment;
  /** Fields of the user to sign in. Null leaves the stored session, if any, as it is. */
  user?: Partial<Schemas['Profile']> | null;
}

/** Registers a user on the in-memory server and stores the session on the device. */
export async function signIn(
  { server, services }: TestEnvironment,
  fields: Partial<Schemas['Profile']> = {},
): Promise<Schemas['Profile']> {
  const user = buildProfile(fields);
  await saveSession(services, { token: server.createSession(user), user });
  return user;
}

async function renderInEnvironment(
  { environment = createTestEnvironment(), user = {} }: RenderOptions,
  createElement: (environment: TestEnvironment) => ReactElement,
): Promise<TestEnvironment> {
  if (user) await signIn(environment, user);
  render(createElement(environment));
  // The providers render their children after they have read the device's storage.
  await act(async () => {});
  return environment;
}

/** Renders the whole app, signed in. `path` is the link that launches it, such as `/settings`. */
export function renderApp(options: RenderOptions & { path?: string } = {}) {
  return renderInEnvironment(options, ({ services }) => {
    const initialUrl = options.path ? services.config.publicUrl + options.path : null;
    const links = { ...services.links, getInitialURL: async () => initialUrl };
    return <App services={Object.assign(services, { links })} />;
  });
}

/** Renders one component with the app's providers, signed in, and without a navigator. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  return renderInEnvironment(options, ({ services }) => (
    <AppProviders services={services}>
      <NavigationContainer>{element}</NavigationContainer>
    </AppProviders>
  ));
}
