import type { SectionText } from './sectionText';

export const HEART: SectionText = {
  id: 'heart',
  title: 'Desires of the Heart',
  summary: 'What I have chosen to hold on to',
  prompts: {
    envy: [
      'Have I fed envy, or chosen to be glad at another’s misfortune?',
      'A pang at someone else’s happiness is only a feeling. The choice is in nursing it or acting on it.',
    ],
    greed: [
      'Have I set my heart on what belongs to others, or on always having more?',
      'It is right to want enough for yourself and those you love. Notice whether the wanting has begun to make your decisions.',
    ],
    pride: [
      'Have I put myself above others, or refused to admit that I was wrong?',
      'Humility is telling the truth about yourself. That includes your gifts as well as your faults.',
    ],
    grudge: [
      'Have I chosen to hold a grudge, or looked for revenge?',
      'Pain can remain long after you decide to forgive. Forgiving does not mean excusing a wrong or trusting someone who is unsafe.',
    ],
    excess: [
      'Have I chosen comfort, food or entertainment at the cost of something that mattered more?',
      'Pleasure is a gift, and rest is a need. An eating disorder is an illness, and a doctor can help with it.',
    ],
    vanity: [
      'Have I done wrong, or stayed silent, in order to be admired or accepted?',
      'Everyone wants to belong. You are already known and loved by God.',
    ],
    thanks: [
      'Have I chosen to take God’s gifts, or other people’s kindness, for granted?',
      'Grief and honest complaint are not ingratitude. You might name one thing that you are thankful for.',
    ],
    omission: [
      'Have I left undone something good that I clearly knew was mine to do?',
      'Not every good thing is your duty. If nothing comes readily to mind, you can finish here in peace.',
    ],
  },
};
