import type { Note } from './notes';
import { CLOSING_WORDS, OPENING_WORDS } from './confessionWords';

/** The order of a confession, and then what a newcomer asks about it. */
export const WHAT_HAPPENS: Note[] = [
  {
    title: '1. You begin',
    body: `Kneel behind the screen, or sit facing the priest. Make the Sign of the Cross and say, “${OPENING_WORDS}” Then say roughly how long it has been, or that this is your first confession. He may read a line of Scripture.`,
  },
  {
    title: '2. You tell your sins',
    body: `Plain words are best, and you may read from your list. If you get stuck, ask him to help. To finish, say, “${CLOSING_WORDS}”`,
  },
  {
    title: '3. He gives you a penance',
    body: 'He may ask a question or offer advice first. The penance is usually a few prayers or a good deed, to do afterwards. If you did not catch it or cannot do it, tell him.',
  },
  {
    title: '4. You say that you are sorry',
    body: 'Pray the Act of Contrition. You may read it, or use your own words.',
  },
  {
    title: '5. He gives absolution',
    body: 'He prays the words by which God forgives your sins. Make the Sign of the Cross and answer, “Amen.” He then sends you on your way, and you can simply thank him.',
  },
  {
    title: 'He can never repeat it',
    body: 'A priest may never reveal what you confess, to anyone, for any reason. This is called the seal of confession, and it has no exceptions.',
  },
  {
    title: 'Sorrow, and meaning to change',
    body: 'Being sorry is a decision, and needs no tears. It is regretting the sin and meaning, with God’s help, not to do it again and to put right what you can. Fearing that you may fall again does not undo that.',
  },
  {
    title: 'What a serious sin is',
    body: 'A priest calls it a mortal sin. It takes three things together: the matter was grave, you knew that it was, and you freely chose it. Tell each one that you remember and have not yet confessed: what kind of sin it was, and roughly how often. An honest guess, such as “about once a month”, is enough. Everyday faults are good to mention too, but need not all be told.',
  },
  {
    title: 'If you once held one back',
    body: 'If you knowingly left a serious sin out of an earlier confession, say so, and say whether you have been to confession since. He will help you put them all right. Forgetting is not holding back.',
  },
  {
    title: 'God wants to forgive you',
    body: 'No sin is greater than his mercy, and no absence is too long. Come as you are. He is glad that you have come.',
  },
];
