import type { SectionText } from './sectionText';

export const HONESTY: SectionText = {
  id: 'honesty',
  title: 'Honesty',
  summary: 'Truth, promises and good names',
  prompts: {
    lies: [
      'Have I said what I knew to be false in order to deceive?',
      'Being mistaken is not lying, and neither is keeping something private. If you did lie, think of who was affected.',
    ],
    gossip: [
      'Have I passed on another person’s faults without good reason?',
      'Even a true story can take away a good name. Seeking advice or reporting real harm is a good reason.',
    ],
    slander: [
      'Have I spread something untrue about another person?',
      'This is slander, and it can happen in talk or online. The priest can help you see whether there is a way to put it right.',
    ],
    judgment: [
      'Have I decided the worst about someone without fair grounds?',
      'A suspicion may arrive by itself. The choice lies in settling on it and treating the person accordingly.',
    ],
    promises: [
      'Have I broken a promise or an oath that I could have kept?',
      'Circumstances sometimes release us from our word. Think of a promise that you made falsely or simply set aside.',
    ],
    confidence: [
      'Have I betrayed a confidence, or pried into what was private?',
      'What people entrust to us remains theirs. Speaking up to keep someone safe is not a betrayal.',
    ],
    cheating: [
      'Have I cheated, or taken credit that belonged to someone else?',
      'It may have been in study, in work or in play. Your worth never depended on the result.',
    ],
    blame: [
      'Have I let someone else carry the blame for what I did?',
      'Owning a fault is hard when we are afraid. Naming it here is already a step toward the truth.',
    ],
  },
};
