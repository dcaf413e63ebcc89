import { CHASTITY } from './sections/chastity';
import { CHURCH } from './sections/church';
import { FAMILY } from './sections/family';
import { GOD } from './sections/god';
import { HEART } from './sections/heart';
import { HONESTY } from './sections/honesty';
import { LIFE } from './sections/life';
import type { SectionText } from './sections/sectionText';
import { WORK } from './sections/work';

export interface Prompt {
  id: string;
  sectionId: string;
  text: string;
  reflection: string;
  isFree: boolean;
}

export interface Section {
  id: string;
  title: string;
  summary: string;
  order: number;
  isFree: boolean;
  prompts: Prompt[];
}

const FREE_SECTIONS = 2;

function section({ prompts, ...heading }: SectionText, order: number): Section {
  const isFree = order < FREE_SECTIONS;
  return {
    ...heading,
    order,
    isFree,
    prompts: Object.entries(prompts).map(([name, [text, reflection]]) => ({
      id: `${heading.id}.${name}`,
      sectionId: heading.id,
      text,
      reflection,
      isFree,
    })),
  };
}

export const SECTIONS: Section[] = [GOD, FAMILY, HONESTY, CHURCH, LIFE, CHASTITY, WORK, HEART].map(
  section,
);
