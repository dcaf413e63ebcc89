import { SECTIONS } from '@/content/examination';
import { HELP } from '@/content/notes';

const prompts = SECTIONS.flatMap((section) => section.prompts);

test('there are eight sections of eight distinct prompts, and the first two are free', () => {
  expect(SECTIONS.map((section) => section.prompts.length)).toEqual(Array(8).fill(8));
  expect(SECTIONS.filter(({ isFree }) => isFree).map(({ title }) => title)).toEqual([
    'Relationship with God',
    'Family',
  ]);
  expect(new Set(prompts.map(({ id }) => id)).size).toBe(64);
  expect(new Set(prompts.map(({ text }) => text)).size).toBe(64);
});

test('each prompt is a question, with a reflection of one or two sentences', () => {
  for (const { text, reflection } of prompts) {
    expect(text).toMatch(/^Have I .*\?$/);
    expect(reflection).toMatch(/^([^.?]+[.?]){1,2}$/);
  }
});

test('nothing grades a sin or scolds', () => {
  expect(JSON.stringify([SECTIONS, HELP])).not.toMatch(
    /\b(mortal|venial|overdue|missed|streak)\b/i,
  );
});

test.each(['family.control', 'life.health', 'chastity.consent'])(
  '%s says that being harmed is not a sin, and points to help',
  (id) => {
    const { reflection } = prompts.find((prompt) => prompt.id === id);
    expect(reflection).toMatch(/being harmed.* not (a sin|sins).*(helpline|crisis line)/);
  },
);
