import { launchUnlocked, launchWith, tap, title, visibleText, write } from '../support/phone';
import { disk } from '../support/standIns/sqlite';

test('each section leads to the next, and the last says that it is enough', async () => {
  await launchWith();
  await tap('Prepare', 'Relationship with God', 'Next section, Family');
  expect(visibleText()).toContain('not a whole examination');
  await tap('Next section, Honesty');
  expect(title()).toBe('Unlock');
  await tap('Buy', ...Array(6).fill('Next section'));
  expect(title()).toBe('Desires of the Heart');
  expect(visibleText()).toContain('That is enough');
  await tap('Back');
  expect(title()).toBe('Examination');
});

test('the editor shows the question above an empty field, and stores none of it', async () => {
  const question = 'Have I neglected someone who depends on me?';
  await launchWith();
  await tap('Prepare', 'Family', question, 'Add to my list');
  expect(visibleText()).toContain(
    `${question}\nWrite it as you will say it. The question will not appear with it.\nIn your own words`,
  );
  await write('Mine');
  await tap('Save');
  expect(disk.holds('neglected')).toBe(false);
});

test('"What happens" is free, and opens from Prepare', async () => {
  await launchWith();
  await tap('Prepare', 'What happens');
  expect(visibleText()).toMatch(/Sign of the Cross[^]*seal[^]*roughly how often[^]*his mercy.*$/);
});

test.each([
  ['free', launchWith, 'Family'],
  ['whole', launchUnlocked, 'Desires of the Heart'],
])('the %s examination ends in reassurance, and leads to My List', async (_, launch, last) => {
  await launch();
  await tap('Prepare', last);
  expect(visibleText()).toMatch(/That is enough.*\n.*mercy\.\nGo to My List\nFeeling anxious\?$/);
  await tap('Go to My List');
  expect(title()).toBe('My List');
});

test('Prepare says above its padlocks that two sections are not a whole examination', async () => {
  await launchWith();
  await tap('Prepare');
  expect(visibleText()).toMatch(/Family[^]*not a whole examination[^]*Honesty/);
});
