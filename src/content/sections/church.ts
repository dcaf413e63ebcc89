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
      'Have I put off confessing a serious sin for more than a year, or deliberately left a penance undone?',
      'However long it has been, you are welcome. A penance that you forgot, could not do or still mean to do is not one that you refused.',
    ],
    withheld: [
      'Have I deliberately held back a serious sin in confession?',
      'Forgetting is not holding back, and neither is being unsure. If you knowingly left one out, tell the priest so, and he will help you put right that confession and any later ones.',
    ],
    easter: [
      'Have I chosen to let the Easter season pass without receiving Communion?',
      'The Church asks those who are able to receive Communion to do so at least once a year, in this season. If something stands in the way, a priest will gladly talk it over.',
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
      'Have I knowingly married outside the Church’s laws, or urged someone else to?',
      'A Catholic is to marry before a priest or deacon and two witnesses, unless the bishop allows otherwise, and is not free to marry again while an earlier marriage stands. Being divorced does not by itself keep you from the sacraments, and a priest can help you find a way forward.',
    ],
  },
};
