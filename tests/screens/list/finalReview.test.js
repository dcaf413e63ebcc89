import { dump } from '../../support/headless';
import {
  launchUnlocked,
  launchWith,
  revealedList,
  tap,
  threeItems,
  title,
  visibleText,
  wholeTree,
} from '../../support/phone';

describe('the Final Review', () => {
  test('is locked for a free user', async () => {
    await launchWith(threeItems);
    await tap('My List', 'Final Review');
    expect(title()).toBe('Unlock');
  });

  test('masks each item, steps back, and removes nothing until the summary is confirmed', async () => {
    await launchUnlocked(threeItems);
    await tap('My List', 'Final Review');
    expect(wholeTree()).not.toContain('Alpha');
    await tap('Item 1', 'Remove');
    expect(wholeTree()).not.toMatch(/Alpha|Beta/);
    await tap('Previous item', 'Keep', 'Remove', 'Keep');
    expect(visibleText()).toContain('2 items kept\n1 item will be deleted');
    expect(dump().listItems).toHaveLength(3);

    await tap('Continue to Confession Mode');
    expect(title()).toBe('Bless me, Father, for I have sinned.');
    expect(await revealedList()).toEqual(['Alpha', 'Gamma']);
  });
});

test('the Final Review shows what was chosen, and asks before Back drops it', async () => {
  await launchUnlocked(async (app) => {
    for (const words of ['Alpha', 'Beta']) await app.addItem(words);
  });
  await tap('My List', 'Final Review', 'Back', 'Final Review', 'Remove', 'Keep', 'Previous item');
  expect(visibleText()).toContain('You chose to keep this one.');
  await tap('Previous item');
  expect(visibleText()).toContain('You chose to remove this one.');
  await tap('Back', 'Cancel');
  expect(title()).toBe('Final Review');
  await tap('Back', 'Leave');
  expect(title()).toBe('My List');
  expect(dump().listItems).toHaveLength(2);
});
