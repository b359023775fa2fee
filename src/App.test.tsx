import * as NavigationTheme from '@/navigation/useNavigationTheme';
import { createTestEnvironment } from '@test/createTestEnvironment';
import { pressButton } from '@test/interactions';
import { renderApp, renderWithProviders } from '@test/render';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Text } from '@/components/base';
import { ErrorBoundary } from '@/components/base/ErrorBoundary';

import { buildProfile } from '../dev/server/factories';

type Environment = ReturnType<typeof createTestEnvironment>;

const RETURNING_USER = buildProfile();

function renderSignedOut(path?: string) {
  const environment = createTestEnvironment();
  environment.server.createSession(RETURNING_USER);
  return renderApp({ environment, user: null, path });
}

async function enterEmailAndCode({ device }: Environment) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), RETURNING_USER.email);
  await pressButton('Send code');
  const codeField = await screen.findByLabelText('Six-digit code');
  fireEvent.changeText(codeField, device.getOutputs('signInCode').at(-1));
}

async function signInByCode(environment: Environment) {
  await enterEmailAndCode(environment);
  await pressButton('Continue');
}

describe('sign-in', () => {
  it('resumes the link that launched the app', async () => {
    await signInByCode(await renderSignedOut('/settings/credits'));
    expect(await screen.findByRole('heading', { name: 'Credits' })).toBeOnTheScreen();
  });

  it('resumes a link that arrived during sign-in', async () => {
    const environment = await renderSignedOut();
    act(() => environment.device.links.emit('treeward://settings/credits'));
    await signInByCode(environment);
    expect(await screen.findByRole('heading', { name: 'Credits' })).toBeOnTheScreen();
  });

  it('succeeds on a retry when the code was accepted but the profile failed to load', async () => {
    const environment = await renderSignedOut('/settings');
    await enterEmailAndCode(environment);
    act(() =>
      environment.device.setState({
        faults: [{ type: 'timeout', pathPattern: '^/me$', remainingCount: 1 }],
      }),
    );
    await pressButton('Continue');
    await screen.findByText(/taking too long/);
    await pressButton('Continue');
    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('uses the cached profile at an offline launch', async () => {
    await renderApp({
      environment: createTestEnvironment({ connectionType: 'offline' }),
      path: '/settings',
    });
    expect(await screen.findByText(RETURNING_USER.email)).toBeOnTheScreen();
  });

  it('clears the token and returns to sign-in after a 401', async () => {
    const environment = createTestEnvironment({
      faults: [{ type: 'refuse', status: 401, code: 'UNAUTHORISED' }],
    });
    await renderApp({ environment, path: '/settings' });
    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
    expect(await environment.services.tokenStore.getToken()).toBeNull();
  });

  it('keeps the token when the keychain is unreadable', async () => {
    const environment = createTestEnvironment();
    const { tokenStore } = environment.services;
    environment.services.tokenStore = {
      ...tokenStore,
      getToken: () => Promise.reject(new Error('Keychain is locked')),
    };
    await renderApp({ environment });
    await screen.findByLabelText('E-mail');
    expect(await tokenStore.getToken()).toMatch(/^token-/);
  });

  it('signs out while offline', async () => {
    await renderApp({
      environment: createTestEnvironment({ connectionType: 'offline' }),
      path: '/settings',
    });
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });
});

describe('status card', () => {
  function renderFailingExport() {
    const environment = createTestEnvironment({
      faults: [
        { type: 'refuse', status: 503, code: 'DATABASE_UNAVAILABLE', pathPattern: '^/me/export' },
      ],
    });
    return renderApp({ environment, path: '/settings' });
  }

  it('removes the previous account’s error when a 401 ends the session', async () => {
    const { device } = await renderFailingExport();
    await pressButton('Export my data');
    await screen.findByText(/E503/);
    act(() => device.setState({ faults: [{ type: 'refuse', status: 401, code: 'UNAUTHORISED' }] }));
    await pressButton('Export my data');
    await screen.findByLabelText('E-mail');
    expect(screen.queryByText(/E503/)).toBeNull();
  });

  it('copies the text of an error', async () => {
    const { device } = await renderFailingExport();
    await pressButton('Export my data');
    await pressButton('Copy');
    await screen.findByRole('button', { name: 'Copied' });
    expect(device.getOutputs('clipboard')).toEqual([expect.stringContaining('(E503)')]);
  });

  it('sends the code of a server error to the crash reporter', async () => {
    const { device } = await renderFailingExport();
    await pressButton('Export my data');
    await screen.findByRole('alert');
    expect(device.getOutputs('serverErrorReport')).toMatchObject([
      { code: 'DATABASE_UNAVAILABLE' },
    ]);
  });

  it('shows a push message', async () => {
    const { device } = await renderApp({ path: '/settings' });
    await screen.findByText(RETURNING_USER.email);
    act(() => device.pushMessages.emit({ title: 'Storm warning', body: 'Check your trees.' }));
    expect(screen.getByRole('status')).toHaveTextContent(/Check your trees/);
  });
});

it("uses the device's language by default", async () => {
  await renderApp({
    environment: createTestEnvironment({ languageCode: 'de' }),
    path: '/settings',
  });
  expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

it('hides the splash screen when the first render fails', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const environment = createTestEnvironment();
  const hide = jest.spyOn(environment.services.splashScreen, 'hide');
  jest.spyOn(NavigationTheme, 'useNavigationTheme').mockImplementation(() => {
    throw new Error('Render failed');
  });

  await renderApp({ environment });

  await screen.findByRole('button', { name: 'Try again' });
  expect(hide).toHaveBeenCalled();
  jest.mocked(NavigationTheme.useNavigationTheme).mockRestore();
  consoleError.mockRestore();
});

it('recovers from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  const state = { isBroken: true };
  function Content() {
    if (state.isBroken) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  await renderWithProviders(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
  await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));

  state.isBroken = false;
  await pressButton('Try again');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
