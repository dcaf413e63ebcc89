import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DAY, HOUR } from '@/domain/day';
import { DARK } from '@/presentation/theme/colours';

import { dump } from '../support/headless';
import {
  ANDROID,
  control,
  controls,
  happen,
  holdDone,
  launchWith,
  maskedRows,
  pick,
  pressBack,
  restart,
  revealedList,
  settle,
  skip,
  tap,
  title,
  valueOf,
  visibleText,
  write,
} from '../support/phone';
import { system } from '../support/standIns/system';

const MODE = 'Bless me, Father, for I have sinned.';

describe('Confession Mode', () => {
  test.each(['Home', 'Prepare', 'My List', 'Penance'])('is one tap from %s', async (tab) => {
    await launchWith();
    await tap(tab, 'Confession Mode');
    expect(title()).toBe(MODE);
    expect(visibleText()).toMatch(/Not set\nA rough guess is enough.\nYour list is empty/);
    expect(controls('Penance')).toEqual([]);
  });

  test('is dark on a light phone, and awake until it is left', async () => {
    await launchWith();
    await tap('Confession Mode');
    for (const next of ['Act of Contrition', 'Back', 'Feeling anxious?', 'Back']) {
      await tap(next);
      expect(screen.getAllByRole('heading')[0]).toHaveStyle({ color: DARK.colours.text });
      expect(system.awake.size).toBe(1);
    }
    await holdDone();
    await tap('Not now');
    expect(system.awake.size).toBe(0);
    expect(title()).toBe('Peace be with you');
  });

  test('a short tap on Done says "Press and hold", and labelled actions leave too', async () => {
    await launchWith();
    await tap('Confession Mode', 'Done');
    expect(visibleText()).toContain('Press and hold');
    await tap('Leave Confession Mode', 'Stay here');
    expect(title()).toBe(MODE);
    const event = { nativeEvent: { actionName: 'leave' } };
    await happen(() => fireEvent(control('Done'), 'accessibilityAction', event));
    expect(title()).toBe('Did you make your confession?');
  });

  test('the system’s way back does not leave it', async () => {
    await launchWith();
    await tap('Confession Mode');
    if (ANDROID) {
      await tap('Act of Contrition');
      await pressBack();
      await pressBack();
      await holdDone();
      await pressBack();
      await pressBack();
      expect(title()).toBe(MODE);
    } else {
      const screens = screen.root.findAll(({ type }) => type === 'RNSScreen');
      expect(screens.at(-1).props.gestureEnabled).toBe(false);
    }
  });

  test('with a screen reader on, it says once that items are read aloud', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    await launchWith((app) => app.addItem('Alpha'));
    await tap('Confession Mode', 'Item 1', 'Act of Contrition', 'Back');
    const said = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
    expect(said.filter((words) => words.includes('headphones'))).toHaveLength(1);
  });
});

describe('After Confession', () => {
  test('one made 3 days ago replaces one 60 days ago, and yesterday’s item stays', async () => {
    await launchWith(async (app) => {
      await app.confess('2026-11-07');
      skip(-5 * DAY);
      await app.addItem('Before it');
      skip(4 * DAY);
      await app.addItem('Yesterday');
    });
    expect(visibleText()).toContain('60 days');
    await tap('I went to confession');
    await pick('Date', '2027-01-03T12:00');
    expect(visibleText()).toMatch(
      /1 item stays, as it was written or changed after that day[^]*Saving deletes 1 item\./,
    );
    await tap('Save', 'Close', 'Confession Mode');
    expect(visibleText()).toContain('About 3 days since your last confession');
    expect(await revealedList()).toEqual(['Yesterday']);
  });

  test('it takes the place of a manual estimate, and an earlier date does not undo it', async () => {
    await launchWith((app) => app.setEstimate('20', 'years'));
    expect(visibleText()).toContain('About 20 years');
    await tap('I went to confession', 'Save', 'Close', 'I went to confession');
    await pick('Date', '2026-12-01T12:00');
    await tap('Save', 'No, this was an earlier one', 'Close');
    expect(visibleText()).toContain('Days since last confession\nToday');
    await settle(12 * HOUR);
    expect(visibleText()).toContain('Days since last confession\n1 day\n');
  });

  test('a future date or an over-long penance is refused, and nothing changes', async () => {
    await launchWith((app) => app.addItem('Alpha'));
    const { drafts: _, ...before } = dump();
    await tap('I went to confession');
    await write('x'.repeat(301));
    await tap('Save');
    expect(visibleText()).toContain('The limit is 300 characters');
    await write('Pray');
    await pick('Date', '2027-01-07T12:00');
    await tap('Save');
    expect(visibleText()).toContain('The date cannot be in the future.');
    expect(valueOf('In your own words')).toBe('Pray');
    expect(dump()).toMatchObject(before);
  });

  test('keeping names the period and changes the setting, so it is really kept', async () => {
    await launchWith((app) => app.addItem('Alpha'));
    await tap('I went to confession');
    expect(visibleText()).toContain('Keep for 7 days\nChoosing this also changes your setting');
    await tap('Keep for 7 days', 'Save', 'Close', 'Confession Mode');
    expect(maskedRows()).toBe(0);
    expect(dump()).toMatchObject({
      settings: [{ retention: 'days7' }],
      listItems: [{ status: 'confessed' }],
    });
  });

  test('its date and its choice to keep outlast a kill, and the draft finishes the job', async () => {
    await launchWith(async (app) => {
      skip(-5 * DAY);
      await app.addItem('Alpha');
    });
    await tap('I went to confession', 'Keep for 7 days', 'Hail Mary');
    await pick('Date', '2027-01-03T12:00');
    skip(DAY);
    await restart();
    await tap('Penance', 'Open the draft', 'Save');
    expect(dump()).toMatchObject({
      settings: [{ lastConfessionMarkedAt: '2027-01-03' }],
      listItems: [{ status: 'confessed', text: 'Alpha' }],
      penances: [{ assignedOn: '2027-01-03' }],
      drafts: [],
    });
  });

  test('leaving asks first when only the cleanup choice has changed', async () => {
    await launchWith((app) => app.addItem('Alpha'));
    await tap('I went to confession', 'Keep for 7 days', 'Cancel');
    expect(title()).toBe('Leave without saving?');
  });

  test('a confession just made is dated today, whatever an older draft says', async () => {
    await launchWith();
    await tap('I went to confession', 'Hail Mary', 'Cancel', 'Keep as a draft');
    skip(20 * DAY);
    await restart();
    await tap('Confession Mode');
    await holdDone();
    await tap('Yes', 'Save');
    expect(dump().settings[0].lastConfessionMarkedAt).toBe('2027-01-26');
  });

  test('it leaves alone a penance half entered on the Penance screen', async () => {
    await launchWith();
    await tap('Penance', 'Add penance');
    await write('An older one');
    await tap('Cancel', 'Keep as a draft', 'Home', 'I went to confession');
    expect(valueOf('In your own words')).toBe('');
    await tap('Save', 'Close', 'Penance', 'Open the draft');
    expect(valueOf('In your own words')).toBe('An older one');
  });

  test('it offers a free user nothing for sale, and ends on the penance', async () => {
    await launchWith();
    await tap('I went to confession');
    expect(controls('Remind me')).toEqual([]);
    await tap('Hail Mary', 'Hail Mary', 'Hail Mary', 'Save');
    expect(visibleText()).toMatch(/^Go in peace\n.*\n3 Hail Marys\nPray now/);
  });
});
