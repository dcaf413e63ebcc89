import type { SectionText } from './sectionText';

export const CHURCH: SectionText = {
  id: 'church',
  title: 'Life of the Church',
  summary: 'The sacraments and the precepts',
  prompts: {
    holyDays: [
      'Have I chosen not to go to Mass on a holy day of obligation?',
      'These days differ from place to place. Honestly not knowing, or being unable to go, is not a choice.',
    ],
    confession: [
      'Have I put off confessing a serious sin for more than a year?',
      'However long it has been, you are welcome. You only need to say roughly how long.',
    ],
    withheld: [
      'Have I deliberately held back a serious sin in confession?',
      'Forgetting is not holding back, and neither is being unsure. If you knowingly left something out, simply tell the priest so.',
    ],
    easter: [
      'Have I chosen to let the Easter season pass without receiving Communion?',
      'The Church asks this once a year of those who are able to receive. If something stands in the way, a priest will gladly talk it over.',
    ],
    communion: [
      'Have I received Communion while certain of a serious sin that I had not confessed?',
      'A worry or a doubt is not certainty. If your confessor has given you guidance about this, follow it.',
    ],
    fasting: [
      'Have I knowingly set aside a day of fasting or abstinence, or the fast before Communion?',
      'Age, illness, pregnancy and difficulties with eating can all excuse you. Forgetting is not a choice.',
    ],
    support: [
      'Have I refused to help with the Church’s needs as I was able?',
      'No amount is fixed, and nobody is asked for what they do not have. Time and service are help too.',
    ],
    marriage: [
      'Have I knowingly set aside the Church’s laws on marriage, or urged someone else to?',
      'These situations are personal and seldom simple. You do not have to work it out before you speak to a priest.',
    ],
  },
};
