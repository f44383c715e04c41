import { AppState, type AppStateStatus } from 'react-native';

import { createLifecycleAdapter } from './lifecycle';

function recordForegroundChanges(states: AppStateStatus[]): boolean[] {
  const changes: boolean[] = [];
  AppState.currentState = 'active';
  createLifecycleAdapter().subscribeToForeground(isInForeground => changes.push(isInForeground));
  for (const state of states) jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
  return changes;
}

test('stays in the foreground while a system dialog is open', () => {
  expect(recordForegroundChanges(['inactive', 'active'])).toEqual([]);
});

test('reports leaving and returning once each', () => {
  expect(recordForegroundChanges(['inactive', 'background', 'inactive', 'active'])).toEqual([
    false,
    true,
  ]);
});

test('is not in the foreground during a headless launch', () => {
  AppState.currentState = 'background';

  expect(createLifecycleAdapter().isInForeground()).toBe(false);
});
