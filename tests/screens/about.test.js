import { PRIVACY_POLICY } from '@/content/privacyPolicy';

import { launchWith, tap, title, visibleText } from '../support/phone';

test('About opens the whole privacy policy, and Back returns', async () => {
  await launchWith();
  await tap('Settings', 'About', 'Privacy policy');
  expect(title()).toBe('Privacy policy');
  for (const { body } of PRIVACY_POLICY.notes) expect(visibleText()).toContain(body);
  await tap('Back');
  expect(title()).toBe('About');
});
