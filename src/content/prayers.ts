import type { Prayer } from '@/domain/prayers';

// The wording of the Baltimore Catechism (1891, public domain), with "Holy Spirit" for "Holy Ghost".

export const OPENING_WORDS = 'Bless me, Father, for I have sinned.';

export const CLOSING_WORDS = 'For these and all my sins, I am sorry.';

export const ACT_OF_CONTRITION =
  'O my God, I am heartily sorry for having offended Thee, and I detest all my sins, because I dread the loss of heaven and the pains of hell; but most of all because they offend Thee, my God, who art all good and deserving of all my love.\n\nI firmly resolve, with the help of Thy grace, to confess my sins, to do penance, and to amend my life. Amen.';

export const PRAYER_TEXTS: Record<Prayer, string> = {
  ourFather:
    'Our Father, who art in heaven, hallowed be Thy name; Thy kingdom come; Thy will be done on earth as it is in heaven.\n\nGive us this day our daily bread; and forgive us our trespasses as we forgive those who trespass against us; and lead us not into temptation, but deliver us from evil. Amen.',
  hailMary:
    'Hail Mary, full of grace, the Lord is with thee; blessed art thou amongst women, and blessed is the fruit of thy womb, Jesus.\n\nHoly Mary, Mother of God, pray for us sinners, now and at the hour of our death. Amen.',
  gloryBe:
    'Glory be to the Father, and to the Son, and to the Holy Spirit.\n\nAs it was in the beginning, is now, and ever shall be, world without end. Amen.',
};
