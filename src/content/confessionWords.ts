// The Act of Contrition is that of the Baltimore Catechism No. 1 (1885, public domain).

export const OPENING_WORDS = 'Bless me, Father, for I have sinned.';

export const CLOSING_WORDS = 'For these and all my sins, I am sorry.';

export const ACT_OF_CONTRITION =
  'O my God, I am heartily sorry for having offended Thee, and I detest all my sins, because I dread the loss of heaven and the pains of hell; but most of all because they offend Thee, my God, who art all good and deserving of all my love.\n\nI firmly resolve, with the help of Thy grace, to confess my sins, to do penance, and to amend my life. Amen.';

/** From the Douay-Rheims Bible, which numbers the psalm 117. */
export const THANKS = {
  words: 'Give praise to the Lord, for he is good: for his mercy endureth for ever.',
  source: 'Psalm 118:1',
};
