import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

function buildState(type: string, isInternetReachable: boolean | null) {
  return { type, isConnected: type !== 'none', isInternetReachable } as NetInfoState;
}

function collectChanges(states: NetInfoState[]) {
  const changes: string[] = [];
  createNetworkMonitor('https://api.example').subscribe((type) => changes.push(type));
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  states.forEach((state) => listener(state));
  return changes;
}

it("probes the API's health route", () => {
  createNetworkMonitor('https://api.example');
  expect(NetInfo.configure).toHaveBeenCalledWith({ reachabilityUrl: 'https://api.example/health' });
});

it.each([
  ['wifi', true, 'wifi'],
  ['wifi', null, 'wifi'],
  ['wifi', false, 'offline'],
  ['ethernet', true, 'wifi'],
  ['cellular', true, 'mobile'],
  ['vpn', true, 'mobile'],
  ['none', null, 'offline'],
])('classifies %s with reachability %s as %s', async (type, isReachable, expectedType) => {
  jest.mocked(NetInfo.refresh).mockResolvedValue(buildState(type, isReachable));
  expect(await createNetworkMonitor('https://api.example').getConnectionType()).toBe(expectedType);
});

it('reports a repeated state once', () => {
  expect(collectChanges([buildState('wifi', null), buildState('wifi', true)])).toEqual(['wifi']);
});

it('stays offline while an unreachable network is probed again', () => {
  const states = [buildState('wifi', false), buildState('wifi', null), buildState('wifi', false)];
  expect(collectChanges(states)).toEqual(['offline']);
});

it('goes online at once on a different network', () => {
  const states = [buildState('wifi', false), buildState('cellular', null)];
  expect(collectChanges(states)).toEqual(['offline', 'mobile']);
});
