import type { SectionText } from './sectionText';

export const WORK: SectionText = {
  id: 'work',
  title: 'Work and Money',
  summary: 'Fairness with what I have and owe',
  prompts: {
    taking: [
      'Have I taken or kept something that was not mine?',
      'Stealing includes keeping what was borrowed, and copying what should have been paid for. The priest can suggest a discreet way to give it back or make up for it.',
    ],
    effort: [
      'Have I chosen not to give honest effort to my work, study or duties?',
      'Rest is not laziness, and neither is illness. Think of what others were fairly counting on.',
    ],
    dealing: [
      'Have I been dishonest in buying, selling, taxes or claims?',
      'An honest error is not dishonesty. Look for a time when you knew, and went ahead.',
    ],
    debts: [
      'Have I refused to pay a debt or a fair wage when I was able to?',
      'Being unable to pay is a hardship and not a fault. This is about what you could have done.',
    ],
    power: [
      'Have I used my position to take advantage of someone, or defied a just law or lawful authority?',
      'Authority is given for the good of others, and we owe it our part in what is just. Fair criticism is no fault, and neither is refusing an order to do wrong.',
    ],
    spending: [
      'Have I wasted or gambled money that was needed for something else?',
      'It is good to enjoy what you have. If spending or betting has become hard to stop, a counsellor can help.',
    ],
    giving: [
      'Have I refused to share with the poor when I had enough?',
      'Generosity is measured by what you have. A small gift can be a whole answer.',
    ],
    stewardship: [
      'Have I wilfully damaged property, mistreated animals or spoiled what belongs to everyone?',
      'The world is lent to us to look after. Keep to harm that you chose, and leave aside what you cannot control.',
    ],
  },
};
