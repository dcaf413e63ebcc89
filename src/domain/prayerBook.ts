interface Named {
  /** Stored with each penance, so it never changes. */
  id: string;
  name: string;
  /** What follows a count on the card: "1 Hail Mary", "3 Hail Marys". Without it, the name does. */
  noun?: [one: string, many: string];
  /** Shown under its title in Pray now. */
  note?: string;
  /** Offered at once, and not under "More prayers". */
  quick?: boolean;
}

/** One prayer, a long one in parts that each fit a screen, or a set of others, such as a decade. */
export type Prayer = Named &
  ({ text: string } | { parts: string[] } | { set: [id: string, times: number][] });
