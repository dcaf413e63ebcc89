import type { SectionText } from './sectionText';

export const LIFE: SectionText = {
  id: 'life',
  title: 'Respect for Life and Others',
  summary: 'My neighbour’s life, and my own',
  prompts: {
    harm: [
      'Have I chosen to hurt someone, by word or by force, or cursed them?',
      'To curse someone is to wish them harm and mean it, which a flash of anger is not. Defending yourself or another person is a different matter.',
    ],
    contempt: [
      'Have I mocked, excluded or mistreated someone for who they are?',
      'Every person bears the image of God. That includes those whose background, ability or beliefs differ from yours.',
    ],
    life: [
      'Have I taken part in ending a human life, before birth or at any time after, or encouraged it?',
      'This includes abortion and euthanasia, though fear or pressure can lessen a person’s freedom, and nothing is beyond God’s mercy. Miscarriage is not a sin, nor is declining burdensome treatment.',
    ],
    safety: [
      'Have I recklessly put others in serious danger?',
      'Driving drunk or far too fast is one example. The small risks of ordinary life are not sins, nor is an accident that you could not foresee.',
    ],
    substances: [
      'Have I chosen to misuse alcohol or drugs?',
      'Addiction can take away much of a person’s freedom. Anyone living with addiction deserves care, which a doctor or a support group can give.',
    ],
    health: [
      'Have I freely chosen to be careless with my own life or health?',
      'Illness, unwanted thoughts and being harmed are not sins. If you are hurting yourself or thinking of ending your life, please tell a doctor or a crisis line today, or call your emergency number.',
    ],
    need: [
      'Have I turned away from someone in need whom I could have helped?',
      'You are not asked to help everyone. Think of a person who was in front of you, and of what was within your means.',
    ],
    influence: [
      'Have I led someone else to do wrong, or sought out an occasion of sin myself?',
      'An occasion of sin is a person, place or thing that you know easily leads you to do wrong. Keep to what you intended or could plainly see, and leave aside what ordinary life puts in your way.',
    ],
  },
};
