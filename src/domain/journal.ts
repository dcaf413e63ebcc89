import type { Day } from './day';
import { acceptText, cutToLength, type TextRule } from './text';

export const ENTRY_TITLE: TextRule = { max: 80, tooLong: 'The title is too long.' };
export const ENTRY_BODY: TextRule = {
  max: 5000,
  tooLong: 'The entry is too long.',
  blank: 'The entry cannot be empty. Write a few words first.',
};
const PREVIEW_LENGTH = 140;

/** An entry without its words. */
export interface EntryStub {
  id: string;
  writtenOn: Day;
}

export interface EntryForm {
  title: string;
  body: string;
}

export function acceptEntry(form: EntryForm): EntryForm {
  return { title: acceptText(form.title, ENTRY_TITLE), body: acceptText(form.body, ENTRY_BODY) };
}

/** What its row shows: the beginning, unless the whole is asked for. */
export function entryWords(entry: EntryForm, whole?: boolean): { text: string; isCut: boolean } {
  const body = whole ? entry.body : cutToLength(entry.body, PREVIEW_LENGTH);
  return { text: [entry.title, body].filter(Boolean).join('\n'), isCut: body !== entry.body };
}
