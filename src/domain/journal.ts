import type { Instant } from './day';
import { acceptText, type TextRule } from './text';

export const ENTRY_TITLE: TextRule = { subject: 'The title', max: 80, required: false };
export const ENTRY_BODY: TextRule = { subject: 'The entry', max: 5000, required: true };
const PREVIEW_LENGTH = 140;

/** An entry without its words. */
export interface EntryStub {
  id: string;
  createdAt: Instant;
}

export interface EntryForm {
  title: string;
  body: string;
}

export function acceptEntry(form: EntryForm): EntryForm {
  return { title: acceptText(form.title, ENTRY_TITLE), body: acceptText(form.body, ENTRY_BODY) };
}

export function entryPreview({ title, body }: EntryForm): string {
  const characters = Array.from(body);
  const opening =
    characters.length > PREVIEW_LENGTH ? `${characters.slice(0, PREVIEW_LENGTH).join('')}…` : body;
  return title ? `${title}\n${opening}` : opening;
}
