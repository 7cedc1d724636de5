import { AppState, type AppStateStatus } from 'react-native';
import { lifecycle } from '@/platform/lifecycle';

function emitAppState(state: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

test('subscribe reports the three lifecycle states and drops the others', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  for (const state of ['unknown', 'inactive', 'background', 'extension', 'active'] as const) {
    emitAppState(state);
  }

  expect(listener.mock.calls).toEqual([['inactive'], ['background'], ['active']]);
});

test('unsubscribing removes the AppState subscription', () => {
  const remove = jest.fn();
  jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });
  const unsubscribe = lifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
