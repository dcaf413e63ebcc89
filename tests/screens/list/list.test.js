import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { DAY } from '@/domain/day';

import { dump, slot } from '../../support/headless';
import {
  addItem,
  becomes,
  control,
  controls,
  happen,
  launchWith,
  maskedRows,
  restart,
  revealedList,
  settle,
  skip,
  tap,
  threeItems,
  title,
  touchAfter,
  type,
  valueOf,
  visibleText,
  wholeTree,
  write,
} from '../../support/phone';
import { disk } from '../../support/standIns/sqlite';
import { system } from '../../support/standIns/system';

function holdReads() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  disk.beforeStatement = (source) => source.endsWith('FROM listItems WHERE id = ?') && held;
  return () => happen(release);
}

describe('masking', () => {
  beforeEach(async () => {
    await launchWith(threeItems);
    await tap('My List');
  });

  test('one item shows at a time, with a light haptic', async () => {
    await tap('Item 1', 'Item 2');
    expect(wholeTree()).not.toContain('Alpha');
    expect(visibleText()).toContain('Beta');
    expect(system.haptics).toEqual(['light', 'light']);
  });

  test.each([
    ['a second tap', () => tap('Item 1')],
    ['changing tab', () => tap('Home')],
    ['opening another screen', () => tap('Confession Mode')],
    ['opening a sheet', () => tap('Actions for Item 2')],
    ['the app going inactive', () => becomes('inactive')],
  ])('%s masks it again', async (_, event) => {
    await tap('Item 1');
    expect(wholeTree()).toContain('Alpha');
    await event();
    expect(wholeTree()).not.toContain('Alpha');
  });

  test('a finger that lands reads nothing, so a scroll leaves no words in memory', async () => {
    const statements = [];
    disk.beforeStatement = (source) => void statements.push(source);
    await happen(() => fireEvent(control('Item 1'), 'pressIn', touchAfter(1000)));
    expect(statements).toEqual([]);
  });

  test('a read that fails is reported, and the next tap reads again', async () => {
    disk.beforeStatement = () => Promise.reject(new Error('I/O'));
    await tap('Item 1');
    await settle(10);
    expect(visibleText()).toContain('storage failed');
    disk.beforeStatement = null;
    await tap('Item 1');
    expect(visibleText()).toContain('Alpha');
  });

  test('a slow reveal shows nothing once the app has been left', async () => {
    const release = holdReads();
    await tap('Item 1');
    await becomes('background');
    await release();
    expect(wholeTree()).not.toContain('Alpha');
  });
});

describe('the editor', () => {
  test('items added on three days, with a restart between each, are all there in order', async () => {
    await launchWith();
    for (const words of ['Monday', 'Tuesday', 'Wednesday']) {
      await tap('My List');
      await addItem(words);
      skip(DAY);
      await restart();
    }
    await tap('My List');
    expect(await revealedList()).toEqual(['Monday', 'Tuesday', 'Wednesday']);
  });

  test('opened and left before a slow read returns, it leaves the text unchanged', async () => {
    await launchWith(threeItems);
    const before = dump();
    await tap('My List', 'Actions for Item 1');
    const release = holdReads();
    await tap('Edit');
    expect(controls('Save')).toEqual([]);
    await tap('Back');
    await release();
    expect(dump()).toEqual(before);
  });

  test('blank and over-long text is refused by name, and the draft and the original stay', async () => {
    await launchWith(threeItems);
    await tap('My List', 'Actions for Item 1', 'Edit');
    await write(' \n\t\u200b ');
    await tap('Save');
    expect(visibleText()).toContain('cannot be empty');

    await write('🙏'.repeat(501));
    expect(visibleText()).toContain('501 / 500, too long');
    await tap('Save');
    const message = 'The item is too long. The limit is 500 characters, and this has 501.';
    expect(visibleText()).toContain(message);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);
    expect(valueOf('In your own words')).toBe('🙏'.repeat(501));
    expect(dump().listItems[0].text).toBe('Alpha');

    await write('🙏'.repeat(500));
    await tap('Save');
    expect(dump().listItems[0].text).toBe('🙏'.repeat(500));
  });

  test('a 5 MB paste is turned away with the limit named, and what was typed stays', async () => {
    await launchWith();
    await tap('Add to my list');
    await write('Typed first');
    await write('x'.repeat(5_000_000).slice(0, control('In your own words').props.maxLength));
    expect(visibleText()).toContain('far too long, so it was not added. The limit is 500');
    expect(valueOf('In your own words')).toBe('Typed first');
  });

  test('a double tap on Save makes one item', async () => {
    await launchWith();
    await tap('Add to my list');
    await write('Once');
    const save = control('Save');
    await happen(() => [1, 2].map(() => fireEvent.press(save, { nativeEvent: {} })));
    expect(dump().listItems).toHaveLength(1);
  });

  test('a full disk says why and keeps the words, which save once there is room', async () => {
    await launchWith();
    await tap('Add to my list');
    disk.setFull(true);
    await write('Not to be lost');
    await tap('Save');
    expect(visibleText()).toContain('storage is full');
    expect(valueOf('In your own words')).toBe('Not to be lost');

    disk.setFull(false);
    await tap('Save');
    expect(dump().listItems).toMatchObject([{ text: 'Not to be lost' }]);
  });

  test('typing while Save is at work leaves no draft behind', async () => {
    await launchWith();
    await tap('Add to my list');
    await write('Once');
    let release;
    disk.beforeStatement = (source) => source === 'COMMIT' && new Promise((go) => (release = go));
    await tap('Save');
    await write('Once more');
    expect(valueOf('In your own words')).toBe('Once');
    await happen(release);
    expect(dump()).toMatchObject({ listItems: [{ text: 'Once' }], drafts: [] });
  });

  test('while Save is at work, no earlier failure is shown as if it were the answer', async () => {
    await launchWith();
    await tap('Add to my list');
    disk.setFull(true);
    await write('Not to be lost');
    expect(visibleText()).toContain('storage is full');
    disk.beforeStatement = () => new Promise(() => {});
    await tap('Save');
    expect(control('Save')).toBeBusy();
    expect(visibleText()).not.toContain('storage is full');
  });

  test('a draft that could not be stored says so on leaving, and is stored on return', async () => {
    await launchWith();
    await tap('Add to my list');
    disk.setFull(true);
    await write('Not to be lost');
    await tap('Cancel');
    expect(visibleText()).toContain('would be lost if the app closed');
    await tap('Keep as a draft');
    await becomes('background');
    disk.setFull(false);
    await becomes('active');
    await restart();
    await tap('My List', 'Actions for Item 1', 'Open the draft');
    expect(valueOf('In your own words')).toBe('Not to be lost');
  });

  test('one draft’s failure is not shown on another, nor cleared by it', async () => {
    await launchWith((app) => app.drafts.write(slot('estimate'), { value: '2', unit: 'years' }));
    await tap('Add to my list');
    disk.setFull(true);
    await write('Not to be lost');
    disk.setFull(false);
    await tap('Cancel', 'Keep as a draft', 'Not set');
    expect(visibleText()).not.toContain('storage is full');
    await type('How many', '3');
    await tap('Save', 'My List', 'Actions for Item 1', 'Open the draft');
    expect(visibleText()).toContain('storage is full');
  });

  test('leaving with changes asks first, and leaving without does not', async () => {
    await launchWith();
    await tap('Add to my list', 'Cancel');
    expect(title()).toBe('Peace be with you');
    await tap('Add to my list');
    await write('Half a thought');
    await tap('Cancel', 'Keep editing');
    expect(valueOf('In your own words')).toBe('Half a thought');
    await tap('Cancel', 'Discard');
    expect(title()).toBe('Peace be with you');
    expect(dump().drafts).toEqual([]);
  });

  test('a draft outlasts the app being killed, and My List points to it without showing it', async () => {
    await launchWith();
    await tap('Add to my list');
    await write('Half a thought');
    await restart();
    await tap('My List');
    expect(wholeTree()).not.toContain('Half a thought');
    await tap('Actions for Item 1', 'Open the draft');
    expect(valueOf('In your own words')).toBe('Half a thought');
  });

  test('from a prompt it opens empty, links the prompt, and returns to the same place', async () => {
    await launchWith((app) => app.drafts.write(slot('item'), { text: 'Old', promptId: null }));
    await tap('My List', 'Prepare', 'Family', 'Have I neglected someone who depends on me?');
    await tap('Add to my list');
    expect(valueOf('In your own words')).toBe('');
    await write('My own words');
    await tap('Save');
    expect(visibleText()).toContain('being tired is not neglect');
    expect(dump().listItems).toMatchObject([{ text: 'My own words', promptId: 'family.care' }]);
  });
});

describe('arranging', () => {
  async function drop(from, to) {
    await happen(() => screen.UNSAFE_getByType(ReorderableList).props.onReorder({ from, to }));
  }

  test('the menu and a drag both reorder, and the order is stored', async () => {
    await launchWith(threeItems);
    await tap('My List', 'Actions for Item 3', 'Move up');
    await drop(0, 2);
    await restart();
    await tap('My List');
    expect(await revealedList()).toEqual(['Gamma', 'Beta', 'Alpha']);
  });

  test('an unfinished row keeps its place, can be moved, and is saved where it stands', async () => {
    await launchWith(async (app) => {
      app.drafts.write(slot('item'), { text: 'Half', promptId: null });
      await threeItems(app);
    });
    await tap('My List', 'Actions for Item 1', 'Move down');
    await drop(3, 0);
    await restart();
    await tap('My List', 'Actions for Item 3', 'Open the draft', 'Save');
    expect(await revealedList()).toEqual(['Gamma', 'Alpha', 'Half', 'Beta']);
  });

  test('a drag that cannot be stored goes back, and the person is told', async () => {
    await launchWith(threeItems);
    await tap('My List');
    disk.beforeStatement = (source) => source === 'COMMIT' && Promise.reject(new Error('I/O'));
    await drop(0, 2);
    await settle(10);
    expect(visibleText()).toContain('nothing was changed');
    expect(await revealedList()).toEqual(['Alpha', 'Beta', 'Gamma']);
  });

  test('deleting is confirmed first', async () => {
    await launchWith(threeItems);
    await tap('My List', 'Actions for Item 2', 'Delete', 'Cancel');
    expect(maskedRows()).toBe(3);
    await tap('Actions for Item 2', 'Delete', 'Delete');
    expect(await revealedList()).toEqual(['Alpha', 'Gamma']);
  });
});
