import type { SectionText } from './sectionText';

export const FAMILY: SectionText = {
  id: 'family',
  title: 'Family',
  summary: 'Those who are closest to me',
  prompts: {
    respect: [
      'Have I treated my parents, or those who raised me, with disrespect?',
      'You can disagree with someone and still honour them. Honour never requires you to do wrong or to stay in harm’s way.',
    ],
    words: [
      'Have I used harsh or belittling words with those closest to me?',
      'We are often least careful where we feel most at home. You need not recall every moment: say what kind of words they were, and roughly how often.',
    ],
    care: [
      'Have I neglected someone who depends on me?',
      'Nobody can meet every need, and being tired is not neglect. Think of care that you could have given and chose to withhold.',
    ],
    time: [
      'Have I kept back time or attention that my family needed?',
      'Love is often just being there. Consider where your attention went when someone was asking for it.',
    ],
    share: [
      'Have I left my share of the work at home to others?',
      'Small duties are an everyday form of love. Your fair share depends on your health and strength.',
    ],
    peace: [
      'Have I kept a family quarrel alive, or refused to say sorry?',
      'Peace takes two, and you answer only for your part. Keeping a safe distance from someone is not a quarrel.',
    ],
    example: [
      'Have I neglected to guide those in my care, in faith and by example?',
      'This may be a child, a godchild or someone younger who looks up to you. Their own free choices are not yours to confess.',
    ],
    control: [
      'Have I frightened, controlled or hurt someone at home?',
      'If you are the one being harmed, that is not a sin of yours. Either way, a priest, a doctor or a domestic abuse helpline can help, and in danger call your emergency number.',
    ],
  },
};
