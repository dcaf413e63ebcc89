import { SECTIONS } from '@/content/examination';
import { ABOUT, HELP } from '@/content/notes';
import { PRAYERS } from '@/content/penancePrayers';
import { WHAT_HAPPENS } from '@/content/whatHappens';

const prompts = SECTIONS.flatMap((section) => section.prompts);
const prompt = (id) => prompts.find((each) => each.id === id);
const bodies = (notes) => notes.map(({ body }) => body).join('\n');

test('nothing grades a sin or scolds, and "mortal" is explained once', () => {
  const graded = (content) =>
    JSON.stringify(content).match(/\b(mortal|venial|overdue|missed|streak)\b/gi);
  expect(graded([SECTIONS, HELP])).toBeNull();
  expect(graded(WHAT_HAPPENS)).toEqual(['mortal']);
});

describe('the examination', () => {
  test('has eight sections of eight distinct prompts, and the first two are free', () => {
    expect(SECTIONS.map((section) => section.prompts.length)).toEqual(Array(8).fill(8));
    expect(SECTIONS.filter(({ isFree }) => isFree).map(({ title }) => title)).toEqual([
      'Relationship with God',
      'Family',
    ]);
    expect(new Set(prompts.map(({ text }) => text)).size).toBe(64);
  });

  test('keeps the ids that list items store', () => {
    const released = {
      god: 'prayer first faith superstition mercy name mass rest',
      family: 'respect words care time share peace example control',
      honesty: 'lies gossip slander judgment promises confidence cheating blame',
      church: 'holyDays confession withheld easter communion fasting support marriage',
      life: 'harm contempt life safety substances health need influence',
      chastity: 'faithfulness intimacy media alone thoughts consent using openness',
      work: 'taking effort dealing debts power spending giving stewardship',
      heart: 'envy greed pride grudge excess vanity thanks omission',
    };
    expect(prompts.map(({ id }) => id)).toEqual(
      Object.entries(released).flatMap(([section, names]) =>
        names.split(' ').map((name) => `${section}.${name}`),
      ),
    );
  });

  test('asks questions, each with a reflection of one or two sentences', () => {
    for (const { text, reflection } of prompts) {
      expect(text).toMatch(/^Have I .*\?$/);
      expect(reflection).toMatch(/^([^.?]+[.?]){1,2}$/);
    }
  });

  test.each(['family.control', 'life.health', 'chastity.consent'])(
    '%s says that being harmed is not a sin, and points to help',
    (id) => {
      expect(prompt(id).reflection).toMatch(
        /being harmed.* not (a sin|sins).*(helpline|crisis line)/,
      );
    },
  );

  test('wherever it says how little need be told, it asks roughly how often', () => {
    const sparing = prompts.filter(({ reflection }) =>
      /\bnames\b|details|enough to name|priest needs|every moment/.test(reflection),
    );
    expect(sparing.map(({ id }) => id)).toContain('chastity.intimacy');
    for (const { reflection } of sparing) expect(reflection).toContain('roughly how often');
  });
});

describe('the prayers', () => {
  const worded = PRAYERS.filter((prayer) => 'text' in prayer);

  test('keep the ids that penances store, with four quick ones', () => {
    const ids = (quick) =>
      PRAYERS.filter((each) => (each.offered === 'atOnce') === quick).map(({ id }) => id);
    expect(ids(true)).toEqual(['ourFather', 'hailMary', 'gloryBe', 'decade']);
    expect(ids(false)).toEqual(
      expect.arrayContaining(['hailHolyQueen', 'memorare', 'saintMichael', 'psalm23', 'psalm51']),
    );
    expect(new Set(PRAYERS.map(({ id }) => id)).size).toBe(PRAYERS.length);
  });

  test('a set is made of prayers that are in the book', () => {
    const parts = PRAYERS.flatMap((prayer) => prayer.set ?? []).map(([id]) => id);
    expect(parts).toContain('hailMary');
    expect(PRAYERS.map(({ id }) => id)).toEqual(expect.arrayContaining(parts));
  });

  test('About credits each one that has words', () => {
    for (const { name } of worded) expect(bodies(ABOUT)).toContain(name);
  });
});
