import { createNativeNetworkMonitor } from './nativeNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const netInfo = jest.requireMock('@react-native-community/netinfo');

function collectReports(states: object[]) {
  const reports: boolean[] = [];
  createNativeNetworkMonitor().subscribeToConnectivity(isOnline => reports.push(isOnline));
  states.forEach(netInfo.addEventListener.mock.lastCall[0]);
  return reports;
}

it('counts a network without internet access as online', () => {
  expect(collectReports([{ isConnected: true, isInternetReachable: false }])).toEqual([true]);
});

it('counts an unknown state as online', () => {
  expect(collectReports([{ isConnected: null }])).toEqual([true]);
});

it('reports only changes of connectivity', () => {
  const states = [true, true, false, false, true].map(isConnected => ({ isConnected }));

  expect(collectReports(states)).toEqual([true, false, true]);
});

it('disables the reachability probe', () => {
  createNativeNetworkMonitor();

  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
