import { momentAt } from '@/domain/reminderTime';

import { dump, form, idle, slot, startHeadless } from '../support/headless';
import { disk } from '../support/standIns/sqlite';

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
    () => app.history.changeDates({ erase: 'all' }),
    () => app.list.finishReview([]),
    () => app.history.changeDates({ historyEnabled: true }),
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

test.each(['item', 'entry', 'penance', 'confession', 'estimate'])(
  'no second draft of one %s is stored',
  async (kind) => {
    const app = await startHeadless();
    const slots = [slot(kind, 'record'), slot(kind, 'record')];
    expect(slots.map((place) => app.drafts.write(place, form({ text: 'Words' })))).toEqual([
      true,
      false,
    ]);
    await idle();
    expect(dump().drafts).toMatchObject([{ id: slots[0].id }]);
  },
);

test('typing that arrives while its row is being moved is kept, and so is the move', async () => {
  const app = await startHeadless();
  await app.addItem('Saved');
  const place = slot('item');
  app.drafts.write(place, { text: 'Half', promptId: null });
  await idle();
  disk.beforeStatement = (source) => {
    if (source !== 'COMMIT') return;
    disk.beforeStatement = null;
    app.drafts.write(place, { text: 'Half, and more', promptId: null });
  };
  await app.list.move(place.id, 0);
  await idle();
  expect(app.state().drafts[place.id]).toMatchObject({
    position: 1,
    form: { text: 'Half, and more' },
  });
  expect(dump().drafts).toMatchObject([{ position: 1, form: expect.stringContaining('and more') }]);
});
