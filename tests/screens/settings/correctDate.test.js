import { dump, form, slot } from '../../support/headless';
import { launchUnlocked, pick, restart, tap, visibleText } from '../../support/phone';

const dates = () =>
  dump()
    .confessionDates.map(({ date }) => date)
    .sort();
const FIGURE = '3 days, time since last confession';

const recorded = (historyEnabled) => async (app) => {
  await app.history.changeDates({ historyEnabled: true });
  await app.confess('2026-12-01', 'delete', form({ text: 'Older' }));
  await app.confess('2027-01-03', 'delete', form({ text: 'Given with it' }));
  app.drafts.write(slot('penance'), form({ text: 'Unsaved', givenOn: '2027-01-03' }));
  await app.addItem('Written since');
  await app.history.changeDates({ historyEnabled });
};

test.each([
  ['2027-01-06', 'Today', [FIGURE], true],
  ['2027-01-02', '4 days', [FIGURE], false],
  ['2027-01-04', '2 days', ['Settings', 'Last confession'], true],
])(
  'a correction to %s moves it in history and on its penances, and no item',
  async (day, count, way, historyOn) => {
    await launchUnlocked(recorded(historyOn));
    const { listItems } = dump();
    await tap(...way);
    await pick('Date', day);
    await tap('Save');
    await restart();
    expect(visibleText()).toContain(`Days since last confession\n${count}\n`);
    await tap('Penance', 'Open the draft', 'Save');
    expect(dates()).toEqual(['2026-12-01', day]);
    expect(dump().penances.map(({ assignedOn }) => assignedOn)).toEqual(['2026-12-01', day, day]);
    expect(dump().listItems).toEqual(listItems);
  },
);

test('one that passes an older date in history says what Home will count from', async () => {
  await launchUnlocked(recorded(true));
  await tap(FIGURE);
  await pick('Date', '2026-11-01');
  expect(visibleText()).toContain('History also holds December 1, 2026');
  await tap('Save');
  expect(visibleText()).toContain('36 days');
});

test('a confession dated before the last says that Home goes on counting from that', async () => {
  await launchUnlocked(recorded(true));
  await tap('I went to confession');
  await pick('Date', '2027-01-01');
  expect(visibleText()).toContain('Home goes on counting from January 3, 2027. To correct');
  await tap('Save', 'Close');
  expect(visibleText()).toContain('3 days');
  expect(dates()).toEqual(['2026-12-01', '2027-01-01', '2027-01-03']);
});
