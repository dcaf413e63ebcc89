interface Named {
  /** Stored with each penance, so it never changes. */
  id: string;
  name: string;
  /** What follows a count on the card: "1 Hail Mary", "3 Hail Marys". */
  noun: [one: string, many: string];
  /** Offered at once, and not under "More prayers". */
  quick?: boolean;
}

/** One prayer with its words, or a set made of others, such as a decade. */
export type Prayer = Named & ({ text: string } | { parts: [id: string, times: number][] });
