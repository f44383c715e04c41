import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';

import { registerBackgroundFetch } from './backgroundFetch';

const mockTasks = new Map<string, () => Promise<BackgroundTaskResult>>();

jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: () => Promise<number>) => mockTasks.set(name, task),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

beforeEach(() => {
  mockTasks.clear();
  jest.clearAllMocks();
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Available);
});

test('defines the task synchronously, as a headless launch requires', async () => {
  const registration = registerBackgroundFetch(jest.fn());

  expect(mockTasks.has('background-fetch')).toBe(true);
  await registration;
});

test('schedules the task', async () => {
  await registerBackgroundFetch(jest.fn());

  expect(registerTaskAsync).toHaveBeenCalledWith('background-fetch', { minimumInterval: 15 });
});

test('schedules nothing where background tasks are restricted', async () => {
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Restricted);

  await registerBackgroundFetch(jest.fn());

  expect(registerTaskAsync).not.toHaveBeenCalled();
});

test('reports a completed task as a success', async () => {
  await registerBackgroundFetch(() => Promise.resolve());

  expect(await mockTasks.get('background-fetch')?.()).toBe(BackgroundTaskResult.Success);
});

test('reports a rejected task as a failure', async () => {
  await registerBackgroundFetch(() => Promise.reject(new Error('Network Error')));

  expect(await mockTasks.get('background-fetch')?.()).toBe(BackgroundTaskResult.Failed);
});
