import { AppState } from 'react-native';

import { createLifecycleAdapter } from './lifecycle';

test('forwards only the states that the port defines', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const states = [];
  createLifecycleAdapter().subscribe((state) => states.push(state));
  ['inactive', 'unknown', 'background', 'extension', 'active'].forEach(addEventListener.mock.lastCall[1]);
  expect(states).toEqual(['inactive', 'background', 'active']);
});
