// What a person does with the whole app, by the names that they see or hear.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { startApp } from '@/App';

import { at, seed } from './headless';
import { notifications } from './standIns/notifications';
import { pickers } from './standIns/picker';
import { disk } from './standIns/sqlite';
import { setAppState } from './standIns/system';

export const MASK = '••••• tap to reveal';
export const ANDROID = Platform.OS === 'android';

export const settle = async (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function happen(event) {
  await act(async () => void (await event()));
  await settle();
}

let running;

export async function launch() {
  running = startApp();
  render(<running.Root />);
  await settle();
}

export async function launchWith(fill) {
  await seed(fill);
  await launch();
}

export const launchUnlocked = (fill) =>
  launchWith(async (app) => {
    await app.unlock();
    await fill?.(app);
  });

export async function kill() {
  disk.crash();
  screen.unmount();
  running.stop();
  await settle();
}

/** As Android does for a new font size: the screens are made anew, and the JavaScript lives on. */
export async function remount() {
  screen.unmount();
  render(<running.Root />);
  await settle();
}

export async function restart() {
  await kill();
  await launch();
}

export const becomes = (state) => happen(() => setAppState(state));

/** Moves the clock on without running timers, as for an app that is asleep. */
export const skip = (ms) => jest.setSystemTime(Date.now() + ms);

export async function awayFor(ms) {
  await becomes('background');
  skip(ms);
  await becomes('active');
}

export const pressBack = () => happen(() => DeviceEventEmitter.emit('hardwareBackPress'));

/** Controls whose name is this, or starts with this and a comma. */
export function controls(name) {
  return screen.queryAllByLabelText(name, {
    normalizer: (label) => (label.startsWith(`${name},`) ? name : label),
  });
}

export function control(name) {
  const found = controls(name).at(-1);
  if (!found) throw new Error(`There is no "${name}" among: ${visibleText()}`);
  return found;
}

let touchClock = 0;

/** A finger at one spot, this long after it last landed or lifted. */
export function touchAfter(ms, pageY = 600) {
  touchClock += ms;
  return { nativeEvent: { pageX: 200, pageY, timestamp: touchClock } };
}

/** The finger lands `gap` ms after it last lifted, and stays down for 80. */
export async function press(element, { gap = 1000, y, ending = 'press' } = {}) {
  fireEvent(element, 'pressIn', touchAfter(gap, y));
  fireEvent(element, ending, touchAfter(80, y));
  await settle();
}

export async function tap(...names) {
  for (const name of names) await press(control(name));
}

/** The second tap of a shaking hand, on whatever of this name has come under the finger. */
export const tapAgain = (name, gap = 200) => press(control(name), { gap });

export async function type(label, words) {
  fireEvent.changeText(control(label), words);
  await settle();
}

export const write = (words) => type('In your own words', words);

export const valueOf = (label) => control(label).props.value;

/** Gives the picker's props, having opened its dialog on Android. */
export async function openPicker(label) {
  if (!ANDROID) return control(label).props;
  await tap(label);
  return [...pickers.dialogs.values()].at(-1);
}

/** Chooses the day, or the time, out of `local`. */
export async function pick(label, local) {
  const picker = await openPicker(label);
  await happen(() => pickers.choose(picker, local));
}

export const holdDone = () => press(control('Done'), { ending: 'longPress' });

export async function addItem(words) {
  await tap('Add');
  await write(words);
  await tap('Save');
}

function linesOf(node) {
  if (!node || typeof node === 'string') return [node ?? ''];
  if (Array.isArray(node)) return node.flatMap(linesOf);
  if (node.props['aria-hidden'] || node.props.accessibilityElementsHidden) return [];
  const lines = linesOf(node.children).filter(Boolean);
  return node.type === 'Text' ? [lines.join('')] : lines;
}

/** All the words on the screen that is in front, a line for each piece of text. */
export const visibleText = () => linesOf(screen.toJSON()).join('\n');

export const maskedRows = () => screen.queryAllByText(MASK).length;

/** Every string in the view tree, hidden screens and accessibility props included. */
export function wholeTree(node = screen.toJSON()) {
  if (!node || typeof node === 'string') return node ?? '';
  if (Array.isArray(node)) return node.map((child) => wholeTree(child)).join('\n');
  const props = Object.values(node.props).filter((value) => typeof value === 'string');
  return [...props, wholeTree(node.children)].join('\n');
}

export const title = () => screen.getAllByRole('heading')[0].props.children;

/** The words of the row that is revealed, or of the text that is open to be said. */
export const revealedWords = () =>
  screen.queryAllByTestId(/^(revealed|spoken)$/).map(({ props }) => props.children);

export async function revealedList() {
  const words = [];
  for (let place = 1; controls(`Item ${place}`).length > 0; place++) {
    await tap(`Item ${place}`);
    words.push(...revealedWords());
    if (controls('Hide').length > 0) await tap('Hide');
  }
  return words;
}

export const returnAt = (local) => awayFor(at(local) - Date.now());

export const withItems = (items) => async (app) => {
  for (const words of items) await app.addItem(words);
};

export const threeItems = withItems(['Alpha', 'Beta', 'Gamma']);

/** Opens Penance, unlocked and allowed to notify, with this one recorded. */
export async function openWithPenance(change) {
  notifications.permission = 'granted';
  await launchUnlocked((app) => app.addPenance(change));
  await tap('Penance');
}

export async function confessFromTheMode() {
  await holdDone();
  await tap('Yes');
}
