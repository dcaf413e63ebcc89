import { SECTIONS } from '@/content/examination';
import { ABOUT, HELP, LOCK } from '@/content/notes';
import { PRAYERS } from '@/content/penancePrayers';
import { CLOSING_WORDS, OPENING_WORDS } from '@/content/prayers';
import { WHAT_HAPPENS } from '@/content/whatHappens';

const prompts = SECTIONS.flatMap((section) => section.prompts);
const prompt = (id) => prompts.find((each) => each.id === id);
const bodies = (notes) => notes.map(({ body }) => body).join('\n');

test('nothing grades a sin or scolds', () => {
  expect(JSON.stringify([SECTIONS, HELP, WHAT_HAPPENS])).not.toMatch(
    /\b(mortal|venial|overdue|missed|streak)\b/i,
  );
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

  test.each([
    ['a penance left undone', /deliberately left a penance undone/],
    ['cursing someone', /cursed/],
    ['lawful authority', /lawful authority/],
    ['an occasion of sin', /sought out an occasion of sin/],
  ])('asks about %s', (_topic, words) => {
    expect(prompts.filter(({ text }) => words.test(text))).toHaveLength(1);
  });

  test.each([
    ['chastity.openness', /contraception or sterilisation/],
    ['church.marriage', /before a priest or deacon.*earlier marriage/],
    ['chastity.faithfulness', /marriage vows.*an affair/],
    ['life.influence', /An occasion of sin is/],
    ['church.withheld', /help you make that confession again/],
    ['god.mercy', /Fearing that you have refused his mercy is not refusing it/],
    ['life.safety', /recklessly.*serious danger/],
  ])('%s says plainly what is meant', (id, words) => {
    expect(`${prompt(id).text} ${prompt(id).reflection}`).toMatch(words);
  });
});

test.each([
  /honestly forgot is forgiven/,
  /Being harmed is not a sin.*helpline/,
  /need not confess a doubt/,
  /already confessed.*need not be confessed again/,
  /does not undo your absolution.*in confession, and he can give you another/,
])('the help note says %s', (words) => {
  expect(bodies(HELP)).toMatch(words);
});

test('the first screen can say where the lock is', () => {
  expect(LOCK.body).toContain('app lock in Settings');
});

describe('What happens', () => {
  test('goes through a confession in order, with the words that Confession Mode shows', () => {
    const steps = ['Sign of the Cross', OPENING_WORDS, CLOSING_WORDS, 'penance'].concat(
      'Act of Contrition',
      'Amen',
      'on your way',
    );
    expect(bodies(WHAT_HAPPENS)).toMatch(new RegExp(steps.join('[^]*')));
  });

  test.each([
    /never reveal.*seal/,
    /sorry.*not to do it again/,
    /grave.*knew.*freely chose.*what kind.*roughly how often.*honest guess/,
  ])('says %s', (words) => {
    expect(bodies(WHAT_HAPPENS)).toMatch(words);
  });
});

describe('the prayers', () => {
  const worded = PRAYERS.filter((prayer) => 'text' in prayer);

  test('keep the ids that penances store, with four quick ones', () => {
    const ids = (quick) => PRAYERS.filter((each) => !!each.quick === quick).map(({ id }) => id);
    expect(ids(true)).toEqual(['ourFather', 'hailMary', 'gloryBe', 'decade']);
    expect(ids(false)).toEqual(
      expect.arrayContaining(['hailHolyQueen', 'memorare', 'saintMichael', 'psalm23', 'psalm51']),
    );
    expect(new Set(PRAYERS.map(({ id }) => id)).size).toBe(PRAYERS.length);
  });

  test('a set is made of prayers that have words', () => {
    const parts = PRAYERS.flatMap((prayer) => prayer.set ?? []).map(([id]) => id);
    expect(parts).toContain('hailMary');
    expect(worded.map(({ id }) => id)).toEqual(expect.arrayContaining(parts));
  });

  test('About credits each one that has words', () => {
    for (const { name } of worded) expect(bodies(ABOUT)).toContain(name);
  });
});
