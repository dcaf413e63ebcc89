import type { Prayer, SetMember } from '@/domain/prayerBook';

const MYSTERIES = {
  Joyful: ['Annunciation', 'Visitation', 'Nativity', 'Presentation', 'Finding in the Temple'],
  Luminous: [
    'Baptism of the Lord',
    'Wedding at Cana',
    'Proclamation of the Kingdom',
    'Transfiguration',
    'Institution of the Eucharist',
  ],
  Sorrowful: [
    'Agony in the Garden',
    'Scourging at the Pillar',
    'Crowning with Thorns',
    'Carrying of the Cross',
    'Crucifixion',
  ],
  Glorious: [
    'Resurrection',
    'Ascension',
    'Descent of the Holy Spirit',
    'Assumption',
    'Coronation of Mary',
  ],
};

const FROM_SUNDAY = [
  'Glorious',
  'Joyful',
  'Sorrowful',
  'Glorious',
  'Luminous',
  'Sorrowful',
  'Joyful',
] as const;

const DECADES = ['First', 'Second', 'Third', 'Fourth', 'Fifth'].map((ordinal, n): SetMember => [
  'decade',
  1,
  FROM_SUNDAY.map((kind) => `${ordinal} ${kind} Mystery: the ${MYSTERIES[kind][n]}`),
]);

export const APOSTLES_CREED: Prayer = {
  id: 'apostlesCreed',
  name: 'Apostles’ Creed',
  offered: 'onlyInSets',
  text: 'I believe in God, the Father Almighty, Creator of heaven and earth; and in Jesus Christ, His only Son, our Lord; who was conceived by the Holy Spirit, born of the Virgin Mary, suffered under Pontius Pilate, was crucified, died, and was buried.\n\nHe descended into hell; the third day He arose again from the dead; He ascended into heaven, sitteth at the right hand of God, the Father Almighty; from thence He shall come to judge the living and the dead.\n\nI believe in the Holy Spirit, the Holy Catholic Church, the communion of Saints, the forgiveness of sins, the resurrection of the body, and the life everlasting. Amen.',
};

export const ROSARY: Prayer = {
  id: 'rosary',
  name: 'The Rosary',
  note: 'The mysteries that follow are the usual ones for the day. Any other mysteries will do as well.',
  set: [
    ['apostlesCreed', 1],
    ['ourFather', 1],
    ['hailMary', 3],
    ['gloryBe', 1],
    ...DECADES,
    ['hailHolyQueen', 1],
  ],
};
