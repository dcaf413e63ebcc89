import type { SectionText } from './sectionText';

export const GOD: SectionText = {
  id: 'god',
  title: 'Relationship with God',
  summary: 'Prayer, trust and Sunday Mass',
  prompts: {
    prayer: [
      'Have I chosen to leave prayer out of my days?',
      'Prayer that is dry or distracted is still prayer. Think only of whether you stopped making room for it.',
    ],
    first: [
      'Have I knowingly put something else in God’s place?',
      'Good things such as work, comfort or another person’s approval can come to have the last word. Notice where your choices have been pointing.',
    ],
    faith: [
      'Have I denied my faith, or chosen to turn away from it?',
      'Having questions is part of believing. This asks about a decision to disown what you hold to be true.',
    ],
    superstition: [
      'Have I turned to fortune-telling, charms or the occult for guidance or power?',
      'The wish to know or steer the future is very human. God asks you to trust him with your future.',
    ],
    mercy: [
      'Have I deliberately given up on God’s mercy, or counted on it as a reason to do wrong?',
      'Fearing that you have refused God’s mercy is not refusing it, and neither are low spirits or depression. His mercy is larger than anything you could bring to him.',
    ],
    name: [
      'Have I used God’s name with contempt, or treated holy things with scorn?',
      'When it is meant, this is called blasphemy, and a word that slips out is different. Unwanted thoughts are not something you chose.',
    ],
    mass: [
      'Have I chosen not to go to Mass on a Sunday without a serious reason?',
      'Mass on Saturday evening counts for Sunday. Illness, caring for someone, work that you cannot avoid, or having no way to get there are serious reasons.',
    ],
    rest: [
      'Have I let needless work or busyness crowd out the Lord’s Day?',
      'Many people have to work on Sundays. Where you had a choice, did you leave some room for God, for rest and for others?',
    ],
  },
};
