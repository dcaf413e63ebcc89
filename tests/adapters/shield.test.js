import { Platform } from 'react-native';

import { startHeadless } from '../support/headless';
import { setAppState, system } from '../support/standIns/system';

test('the system’s shield is up before anything can be drawn, and Android’s is renewed', async () => {
  const android = Platform.OS === 'android';
  const app = await startHeadless();
  expect(app.state().status).toBe('ready');
  expect(system.shields).toEqual([android ? expect.stringContaining('secure flag') : 'blur']);
  setAppState('background');
  setAppState('active');
  expect(system.shields).toHaveLength(android ? 2 : 1);
});
