import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState, BackHandler, Vibration } from 'react-native';

import { appLifecycle } from '../appLifecycle';
import { haptics } from '../haptics';
import { networkMonitor } from '../networkMonitor';
import { openSqlDatabase } from '../sqlDatabase';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-network');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test.each([
  [{ type: 'WIFI', isConnected: true }, 'wifi'],
  [{ type: 'ETHERNET', isConnected: true }, 'wifi'],
  [{ type: 'CELLULAR', isConnected: true }, 'cellular'],
  [{ type: 'NONE', isConnected: false }, 'none'],
  [{ type: 'UNKNOWN', isConnected: false }, 'none'],
])('the network state %j is %s', async (state, expectedType) => {
  getNetworkStateAsync.mockResolvedValue(state);
  expect(await networkMonitor.getConnectionType()).toBe(expectedType);
});

test('a network change reaches the subscriber', () => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);
  addNetworkStateListener.mock.lastCall[0]({ type: 'CELLULAR', isConnected: true });
  expect(listener).toHaveBeenCalledWith('cellular');
});

test('a system prompt does not count as leaving the foreground', () => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const emitState = AppState.addEventListener.mock.lastCall[1];
  ['inactive', 'active', 'inactive', 'background', 'active'].forEach((state) => emitState(state));
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('releasing one keep-awake request leaves another active', () => {
  activateKeepAwakeAsync.mockResolvedValue();
  deactivateKeepAwake.mockResolvedValue();
  const releaseFirst = appLifecycle.keepScreenAwake();
  appLifecycle.keepScreenAwake();
  releaseFirst();
  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
  expect(secondTag).not.toBe(firstTag);
});

test('an intercepted back button does not navigate', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const handler = jest.fn();
  appLifecycle.interceptBackButton(handler);
  expect(addListener.mock.lastCall[1]()).toBe(true);
  expect(handler).toHaveBeenCalled();
});

test('selection feedback is a haptic tap', () => {
  selectionAsync.mockResolvedValue();
  haptics.playFeedback('selection');
  expect(selectionAsync).toHaveBeenCalled();
});

test('a warning is a full vibration', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockReturnValue();
  haptics.playFeedback('warning');
  expect(vibrate).toHaveBeenCalledTimes(1);
});

test('SQL values are bound as parameters', async () => {
  const runAsync = jest.fn();
  openDatabaseAsync.mockResolvedValue({ runAsync });
  await (await openSqlDatabase()).runStatement('INSERT INTO notes VALUES (?)', ["it's"]);
  expect(runAsync).toHaveBeenCalledWith('INSERT INTO notes VALUES (?)', ["it's"]);
});
