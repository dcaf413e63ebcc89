export interface Note {
  title: string;
  body: string;
}

export const PRIVACY: Note = {
  title: 'What you write stays here',
  body: 'There is no account, and the app never uploads your words. They are not backed up, so they will not move to a new phone. Removing the app erases them.',
};

export const DISCLAIMER: Note = {
  title: 'A help, not a replacement',
  body: 'This app does not replace the sacrament, a priest, absolution, spiritual direction, therapy, medical care or emergency help. If you are distressed, please speak to a priest, a spiritual director or a health professional.',
};

export const NOT_THE_WHOLE =
  'The two free sections are not a whole examination. Any sound examination of conscience can cover the rest, and your list takes anything you write.';

export const FORGOTTEN_PENANCE: Note = {
  title: 'If you forgot your penance',
  body: 'A forgotten penance does not undo your absolution. Do it when you remember. If you no longer know what it was, ask a priest in confession, and he can give you another.',
};

export const HELP: Note[] = [
  {
    title: 'You need not do this perfectly',
    body: 'It is fine to tell the priest that you are nervous, or that it has been a long time. He will help you through it.',
  },
  {
    title: 'If you forgot a sin',
    body: 'A sin that you honestly forgot is forgiven with the rest. If it was a serious one, just mention it next time.',
  },
  {
    title: 'If you are unsure, or it comes back to mind',
    body: 'You need not confess a doubt, such as whether something was a sin or whether you chose it. You can always ask the priest. A sin already confessed and absolved is forgiven, and need not be confessed again.',
  },
  FORGOTTEN_PENANCE,
  {
    title: 'If someone has harmed you',
    body: 'Being harmed is not a sin, and what was done to you is not yours to confess. A doctor, an abuse helpline or the police can help, whenever you are ready.',
  },
  {
    title: 'Your confessor comes first',
    body: 'What he has told you comes before anything in this app. If examining your conscience feeds your worry, you can stop, and tell him so.',
  },
  {
    title: 'If you are distressed',
    body: 'Please speak to a priest, a spiritual director or a health professional. If you are in danger, or thinking of harming yourself, call your local emergency number or a crisis line now.',
  },
];

export const ABOUT: Note[] = [
  {
    title: 'About the questions',
    body: 'They were written for this app with an AI model. No priest has reviewed the content, and it has no imprimatur.',
  },
  {
    title: 'Purchases',
    body: 'The unlock is bought from the app store, which keeps its own record of the purchase. The app sends it nothing that you have written.',
  },
  {
    title: 'The prayers',
    body: 'All are in the public domain, with their punctuation lightly changed. The Our Father, Hail Mary, Glory Be, Apostles’ Creed and Act of Contrition follow the Baltimore Catechism No. 1 (1885), with “Holy Spirit” for “Holy Ghost” and a closing “Amen”. The Hail Holy Queen, the Memorare and the Prayer to Saint Michael follow F. X. Lasance’s Prayer-Book for Religious (1904).',
  },
  {
    title: 'The psalms',
    body: 'They are from the Douay-Rheims Bible in Bishop Challoner’s revision, without their headings. It numbers them 22 and 50, where most Bibles today have 23 and 51, so Pray now gives both numbers. The line of thanks after confession is its Psalm 117:1, now usually 118:1.',
  },
];
