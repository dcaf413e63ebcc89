interface Named {
  /** Stored with each penance, so it never changes. */
  id: string;
  name: string;
  /** What follows a count on the card: "1 Hail Mary", "3 Hail Marys". Without it, the name does. */
  noun?: [one: string, many: string];
  /** Shown in Pray now as it begins. */
  note?: string;
  /** Where the editor offers it, if not under "More prayers". */
  offered?: 'atOnce' | 'onlyInSets';
}

/** `headings` names this part of the set for each day of the week, from Sunday. */
export type SetMember = [id: string, times: number, headings?: string[]];

/** One prayer, a long one in parts that each fit a screen, or a set of others, such as a decade. */
export type Prayer = Named & ({ text: string } | { parts: string[] } | { set: SetMember[] });
