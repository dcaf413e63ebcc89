import { momentAt } from '@/domain/reminderTime';

import { dump, startHeadless } from '../support/headless';

test('the actions themselves refuse what a free user has not unlocked', async () => {
  const app = await startHeadless();
  const before = dump();
  for (const attempt of [
    () => app.addEntry('', 'Words'),
    () => app.journal.load(),
    () => app.journal.read('id'),
    () => app.journal.remove('id'),
    () => app.reveal.toggle({ screen: 'journal', id: 'id' }),
    () => app.history.load(),
    () => app.history.take({ erase: 'all' }),
    () => app.list.finishReview([]),
    () => app.history.take({ historyEnabled: true }),
    () => app.settings.setRetention('days30'),
    () => app.settings.setRetention('untilDeleted'),
    () => app.addPenance({ text: 'Words', remind: true, newTime: momentAt(Date.now() + 1e7) }),
  ]) {
    await expect(attempt()).rejects.toThrow('part of the lifetime unlock');
  }
  expect(dump()).toEqual(before);
});

test('the list holds 1,000 items, and refuses the next', async () => {
  const app = await startHeadless();
  for (let count = 0; count < 1000; count++) await app.addItem('Words');
  await expect(app.addItem('One more')).rejects.toThrow('it holds 1,000 items');
  expect(dump().listItems).toHaveLength(1000);
});

test('writes begun together are done in order, and one that is refused spoils no other', async () => {
  const app = await startHeadless();
  const results = await Promise.allSettled(['a', '', 'b', 'c'].map(app.addItem));
  expect(results.map(({ status }) => status === 'fulfilled')).toEqual([true, false, true, true]);
  expect(dump().listItems.map(({ text, position }) => text + position)).toEqual(['a1', 'b2', 'c3']);
});

test('a Save is run once while at work and once done, and again only after a refusal', async () => {
  const app = await startHeadless();
  const work = jest.fn().mockRejectedValueOnce(new Error('Refused'));
  await app.drafts.submit('id', work);
  await Promise.all([app.drafts.submit('id', work), app.drafts.submit('id', work)]);
  await app.drafts.submit('id', work);
  expect(work).toHaveBeenCalledTimes(2);
});
