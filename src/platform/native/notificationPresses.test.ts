import notifee, {
  EventType,
  type InitialNotification,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createPressData, createPressSource } from './notificationPresses';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const PATH = '/chat/1';

function createTestNotification(): Notification {
  return { id: 'chat-1', data: createPressData(PATH) };
}

function emitForegroundEvent(notification: Notification, type = EventType.PRESS): void {
  jest.mocked(notifee.onForegroundEvent).mock.lastCall?.[0]({ type, detail: { notification } });
}

async function emitBackgroundPress(notification: Notification): Promise<void> {
  const event = { type: EventType.PRESS, detail: { notification } };
  await jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0](event);
}

function setLaunchNotification(notification: Notification): void {
  const launch = { notification, pressAction: { id: 'default' } };
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(launch);
}

function createSubscribedSource() {
  const source = createPressSource();
  const listener = jest.fn();
  return { source, listener, unsubscribe: source.subscribeToPresses(listener) };
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

test('delivers a press in the foreground', () => {
  const { listener } = createSubscribedSource();

  emitForegroundEvent(createTestNotification());

  expect(listener.mock.calls).toEqual([[PATH]]);
});

test('delivers a press in the background', async () => {
  const { listener } = createSubscribedSource();

  await emitBackgroundPress(createTestNotification());

  expect(listener.mock.calls).toEqual([[PATH]]);
});

test('delivers presses on two notifications that share an id', () => {
  const { listener } = createSubscribedSource();

  emitForegroundEvent(createTestNotification());
  emitForegroundEvent(createTestNotification());

  expect(listener).toHaveBeenCalledTimes(2);
});

test('ignores a dismissal', () => {
  const { listener } = createSubscribedSource();

  emitForegroundEvent(createTestNotification(), EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('stops delivering after unsubscribing', () => {
  const { listener, unsubscribe } = createSubscribedSource();

  unsubscribe();
  emitForegroundEvent(createTestNotification());

  expect(listener).not.toHaveBeenCalled();
});

test('delivers a launch press once when its event comes first', async () => {
  const notification = createTestNotification();
  const source = createPressSource();
  const listener = jest.fn();
  setLaunchNotification(notification);
  await emitBackgroundPress(notification);

  const initialPath = await source.getInitialPath();
  source.subscribeToPresses(listener);

  expect(initialPath).toBe(PATH);
  expect(listener).not.toHaveBeenCalled();
});

test('delivers a launch press once when its event comes last', async () => {
  const notification = createTestNotification();
  const { source, listener } = createSubscribedSource();
  setLaunchNotification(notification);

  const initialPath = await source.getInitialPath();
  await emitBackgroundPress(notification);

  expect(initialPath).toBe(PATH);
  expect(listener).not.toHaveBeenCalled();
});

test('returns the initial path only once', async () => {
  const source = createPressSource();
  setLaunchNotification(createTestNotification());

  await source.getInitialPath();

  expect(await source.getInitialPath()).toBeNull();
});

test('holds a press until the first listener subscribes', () => {
  const source = createPressSource();
  const listener = jest.fn();
  emitForegroundEvent(createTestNotification());

  source.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[PATH]]);
});

test('takes the initial path from the press event on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const source = createPressSource();

  emitForegroundEvent(createTestNotification());

  expect(await source.getInitialPath()).toBe(PATH);
});

test('ignores the intent that Android replays when it restores the task', async () => {
  const replayedLaunch = { notification: createTestNotification() } as InitialNotification;
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(replayedLaunch);

  expect(await createPressSource().getInitialPath()).toBeNull();
});
