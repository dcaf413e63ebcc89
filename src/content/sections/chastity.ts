import type { SectionText } from './sectionText';

export const CHASTITY: SectionText = {
  id: 'chastity',
  title: 'Love and Chastity',
  summary: 'Faithfulness and the dignity of the body',
  prompts: {
    faithfulness: [
      'Have I been unfaithful to marriage vows or a promise of celibacy, my own or someone else’s?',
      'This means an affair, in person or online, when you or the other person was married (adultery) or had promised God to stay single. Tell the priest which promise was broken and roughly how often, without names.',
    ],
    intimacy: [
      'Have I chosen sexual intimacy outside marriage?',
      'This asks only about what you freely chose, such as sex before marriage. Say what kind of act it was, roughly how often, and whether you or the other person was married, but give no names and no description.',
    ],
    media: [
      'Have I sought out or shared pornography?',
      'Coming across something is not seeking it. If seeking it has become a habit, you are far from alone, and there is help.',
    ],
    alone: [
      'Have I chosen to be unchaste when alone?',
      'The usual word is masturbation, and it needs no description. Habit, anxiety and loneliness can lessen a person’s freedom, and what happens in sleep or against your will is no choice at all.',
    ],
    thoughts: [
      'Have I deliberately dwelt on lustful thoughts?',
      'Attraction is not a sin, and neither is a thought that comes unasked. If you cannot tell whether you agreed to it, you need not keep searching.',
    ],
    consent: [
      'Have I pressured anyone, or ignored their limits?',
      'If this was done to you, being harmed is not a sin and the fault is not yours. A doctor, a sexual abuse helpline or the police can help, whenever you are ready.',
    ],
    using: [
      'Have I played with another person’s affection, or spoken of them as an object?',
      'Love wants the other person’s good. Consider whether your words and attention were honest and respectful.',
    ],
    openness: [
      'Have I chosen contraception or sterilisation in order to prevent a pregnancy?',
      'The Church teaches that married love should stay open to a child, and a priest will talk this over gently. Infertility is no fault, and neither is treating an illness or spacing births by natural means for a good reason.',
    ],
  },
};
