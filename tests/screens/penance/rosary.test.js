import { shiftDay } from '@/domain/day';

import { at, form } from '../../support/headless';
import {
  controls,
  launchWith,
  openWithPenance,
  pick,
  returnAt,
  tap,
  title,
  visibleText,
  write,
} from '../../support/phone';
import { setScreen } from '../../support/standIns/layout';

const next = (times) => tap(...Array(times).fill('Next'));

beforeEach(() => setScreen({ height: 2000 }));

test('a whole Rosary is prayed from Go in peace, with its intention first and one Close', async () => {
  await launchWith();
  await tap('I went to confession', 'More prayers', 'The Rosary');
  expect(controls('Apostles’ Creed')).toEqual([]);
  await write('for my family');
  await tap('Save');
  expect(visibleText()).toContain('his mercy endureth for ever.\nPsalm 118:1');
  await tap('Pray now');
  expect(visibleText()).toContain('You noted: “for my family”');
  const [titles, screens] = [[], []];
  while (title() !== 'Amen') {
    titles.push(title().split(',')[0]);
    screens.push(visibleText());
    await tap(controls('Next').length > 0 ? 'Next' : 'Amen');
  }
  const beads = (count) => ['Our Father', ...Array(count).fill('Hail Mary'), 'Glory Be'];
  expect(titles).toEqual([
    'Apostles’ Creed',
    ...[3, 10, 10, 10, 10, 10].flatMap(beads),
    'Hail Holy Queen',
  ]);
  expect([...new Set(screens.map((text) => text.split('\n')[0]))]).toEqual([
    'The Rosary',
    'First Glorious Mystery: the Resurrection',
    'Second Glorious Mystery: the Ascension',
    'Third Glorious Mystery: the Descent of the Holy Spirit',
    'Fourth Glorious Mystery: the Assumption',
    'Fifth Glorious Mystery: the Coronation of Mary',
  ]);
  expect(screens.filter((text) => text.includes('other mysteries will do as well'))).toHaveLength(
    1,
  );
  await tap('Mark done', 'Close');
  expect(title()).toBe('Peace be with you');
});

test('a daily one takes the mysteries of each day, from Monday to Sunday', async () => {
  await openWithPenance({ prayers: { rosary: 1 }, days: 9 });
  const kinds = ['Joyful', 'Sorrowful', 'Glorious', 'Luminous', 'Sorrowful', 'Joyful', 'Glorious'];
  for (const [days, kind] of kinds.entries()) {
    await returnAt(`${shiftDay('2027-01-12', days)}T01:00`);
    await tap('Pray now');
    await next(6);
    expect(visibleText()).toContain(`First ${kind} Mystery`);
    await tap('Back');
  }
});

test('a single one keeps those of the day that it was given, even if that is then corrected', async () => {
  jest.setSystemTime(at('2027-01-08T12:00'));
  await launchWith((app) => app.confess('2027-01-07', 'delete', form({ prayers: { rosary: 1 } })));
  await tap('Penance', 'Pray now');
  await next(6);
  await tap('Back', 'Home', '1 day');
  await pick('Date', '2027-01-05');
  await tap('Save', 'Penance', 'Continue');
  expect(visibleText()).toContain('First Luminous Mystery');
});
