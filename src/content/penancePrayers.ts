import type { Prayer } from '@/domain/prayerBook';

import { APOSTLES_CREED, ROSARY } from './rosary';

const verses = (...each: string[]): string => each.join('\n\n');

/** Every prayer that a penance can name. The wording is public domain, credited in `ABOUT`. */
export const PRAYERS: Prayer[] = [
  {
    id: 'ourFather',
    name: 'Our Father',
    noun: ['Our Father', 'Our Fathers'],
    offered: 'atOnce',
    text: 'Our Father, who art in heaven, hallowed be Thy name; Thy kingdom come; Thy will be done on earth as it is in heaven.\n\nGive us this day our daily bread; and forgive us our trespasses as we forgive those who trespass against us; and lead us not into temptation, but deliver us from evil. Amen.',
  },
  {
    id: 'hailMary',
    name: 'Hail Mary',
    noun: ['Hail Mary', 'Hail Marys'],
    offered: 'atOnce',
    text: 'Hail Mary, full of grace, the Lord is with thee; blessed art thou amongst women, and blessed is the fruit of thy womb, Jesus.\n\nHoly Mary, Mother of God, pray for us sinners, now and at the hour of our death. Amen.',
  },
  {
    id: 'gloryBe',
    name: 'Glory Be',
    noun: ['Glory Be', 'Glory Bes'],
    offered: 'atOnce',
    text: 'Glory be to the Father, and to the Son, and to the Holy Spirit.\n\nAs it was in the beginning, is now, and ever shall be, world without end. Amen.',
  },
  {
    id: 'decade',
    name: 'Decade of the Rosary',
    noun: ['decade of the Rosary', 'decades of the Rosary'],
    offered: 'atOnce',
    set: [
      ['ourFather', 1],
      ['hailMary', 10],
      ['gloryBe', 1],
    ],
  },
  ROSARY,
  APOSTLES_CREED,
  {
    id: 'hailHolyQueen',
    name: 'Hail Holy Queen',
    noun: ['Hail Holy Queen', 'Hail Holy Queens'],
    text: 'Hail, holy Queen, Mother of mercy, our life, our sweetness, and our hope. To thee do we cry, poor banished children of Eve; to thee do we send up our sighs, mourning and weeping in this valley of tears.\n\nTurn, then, most gracious Advocate, thine eyes of mercy towards us, and after this our exile show unto us the blessed fruit of thy womb, Jesus. O clement, O loving, O sweet Virgin Mary.\n\nPray for us, O holy Mother of God, that we may be made worthy of the promises of Christ.',
  },
  {
    id: 'memorare',
    name: 'Memorare',
    noun: ['Memorare', 'Memorares'],
    text: 'Remember, O most gracious Virgin Mary, that never was it known that any one who fled to thy protection, implored thy help, and sought thy intercession, was left unaided.\n\nInspired with this confidence, I fly unto thee, O Virgin of virgins, my Mother. To thee I come; before thee I stand, sinful and sorrowful. O Mother of the Word Incarnate, despise not my petitions, but in thy mercy hear and answer me. Amen.',
  },
  {
    id: 'saintMichael',
    name: 'Prayer to Saint Michael',
    noun: ['Prayer to Saint Michael', 'Prayers to Saint Michael'],
    text: 'St. Michael the archangel, defend us in battle; be our protection against the malice and snares of the devil.\n\nRebuke him, O God, we humbly pray; and do thou, O prince of the heavenly host, by the divine power, thrust into hell Satan and the other evil spirits who roam through the world seeking the ruin of souls. Amen.',
  },
  {
    id: 'psalm23',
    name: 'Psalm 23',
    note: 'Known as “The Lord is my shepherd”. This is the Douay-Rheims Psalm 22. Your own Bible’s wording is fine too.',
    parts: [
      verses(
        'The Lord ruleth me: and I shall want nothing.',
        'He hath set me in a place of pasture. He hath brought me up, on the water of refreshment:',
      ),
      verses(
        'He hath converted my soul. He hath led me on the paths of justice, for his own name’s sake.',
        'For though I should walk in the midst of the shadow of death, I will fear no evils, for thou art with me. Thy rod and thy staff, they have comforted me.',
      ),
      verses(
        'Thou hast prepared a table before me against them that afflict me. Thou hast anointed my head with oil; and my chalice which inebriateth me, how goodly is it!',
        'And thy mercy will follow me all the days of my life. And that I may dwell in the house of the Lord unto length of days.',
      ),
    ],
  },
  {
    id: 'psalm51',
    name: 'Psalm 51',
    note: 'This is the Douay-Rheims Psalm 50. Your own Bible’s wording is fine too.',
    parts: [
      verses(
        'Have mercy on me, O God, according to thy great mercy. And according to the multitude of thy tender mercies blot out my iniquity.',
        'Wash me yet more from my iniquity, and cleanse me from my sin.',
        'For I know my iniquity, and my sin is always before me.',
      ),
      verses(
        'To thee only have I sinned, and have done evil before thee: that thou mayst be justified in thy words, and mayst overcome when thou art judged.',
        'For behold I was conceived in iniquities; and in sins did my mother conceive me.',
        'For behold thou hast loved truth: the uncertain and hidden things of thy wisdom thou hast made manifest to me.',
      ),
      verses(
        'Thou shalt sprinkle me with hyssop, and I shall be cleansed: thou shalt wash me, and I shall be made whiter than snow.',
        'To my hearing thou shalt give joy and gladness: and the bones that have been humbled shall rejoice.',
        'Turn away thy face from my sins, and blot out all my iniquities.',
      ),
      verses(
        'Create a clean heart in me, O God: and renew a right spirit within my bowels.',
        'Cast me not away from thy face; and take not thy holy spirit from me.',
        'Restore unto me the joy of thy salvation, and strengthen me with a perfect spirit.',
        'I will teach the unjust thy ways: and the wicked shall be converted to thee.',
      ),
      verses(
        'Deliver me from blood, O God, thou God of my salvation: and my tongue shall extol thy justice.',
        'O Lord, thou wilt open my lips: and my mouth shall declare thy praise.',
        'For if thou hadst desired sacrifice, I would indeed have given it: with burnt offerings thou wilt not be delighted.',
      ),
      verses(
        'A sacrifice to God is an afflicted spirit: a contrite and humbled heart, O God, thou wilt not despise.',
        'Deal favourably, O Lord, in thy good will with Sion; that the walls of Jerusalem may be built up.',
        'Then shalt thou accept the sacrifice of justice, oblations and whole burnt offerings: then shall they lay calves upon thy altar.',
      ),
    ],
  },
];
