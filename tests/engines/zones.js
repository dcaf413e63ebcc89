// Each zone's rules for 2027, written out here so that no expected value comes from an engine.
// `offset` holds in January. A change is the moment in UTC, and the offset from then on.
const zone = (name, offset, ...changes) => ({ name, offset, changes });

export const ZONES = [
  zone('UTC', '+00:00'),
  zone('America/New_York', '-05:00', ['03-14T07:00', '-04:00'], ['11-07T06:00', '-05:00']),
  zone('Europe/Rome', '+01:00', ['03-28T01:00', '+02:00'], ['10-31T01:00', '+01:00']),
  // These three have changed their standard offset or dropped summer time.
  zone('America/Asuncion', '-03:00'),
  zone('Europe/Istanbul', '+03:00'),
  zone('America/Chihuahua', '-06:00'),
  // Its clocks move by half an hour.
  zone('Australia/Lord_Howe', '+11:00', ['04-03T15:00', '+10:30'], ['10-02T15:30', '+11:00']),
  // These three skip a midnight.
  zone('America/Santiago', '-03:00', ['04-04T03:00', '-04:00'], ['09-05T04:00', '-03:00']),
  zone('Atlantic/Azores', '-01:00', ['03-28T01:00', '+00:00'], ['10-31T01:00', '-01:00']),
  zone('Asia/Beirut', '+02:00', ['03-27T22:00', '+03:00'], ['10-30T21:00', '+02:00']),
  // It skips 03:00, and has it twice.
  zone('Europe/Helsinki', '+02:00', ['03-28T01:00', '+03:00'], ['10-31T01:00', '+02:00']),
  zone('Asia/Kathmandu', '+05:45'),
  // The two sides of the date line.
  zone('Pacific/Kiritimati', '+14:00'),
  zone('Pacific/Pago_Pago', '-11:00'),
];

const utc = (text) => Date.parse(`${text}:00Z`);

function milliseconds(offset) {
  const minutes = Number(offset.slice(1, 3)) * 60 + Number(offset.slice(4));
  return (offset[0] === '-' ? -minutes : minutes) * 60_000;
}

/** The calendar date this many days on. */
export const dateAfter = (day, days) =>
  new Date(utc(`${day}T00:00`) + days * 86_400_000).toISOString().slice(0, 10);

/** The zone's clock, worked out from the table alone. */
export function clockOf({ offset, changes }) {
  const offsetAt = (instant) =>
    changes.reduce((held, [from, to]) => (instant >= utc(`2027-${from}`) ? to : held), offset);
  const reading = (instant) =>
    new Date(instant + milliseconds(offsetAt(instant))).toISOString().slice(0, 16);
  const offsets = [offset, ...changes.map(([, to]) => to)];

  return {
    reading,
    changes: changes.map(([from]) => utc(`2027-${from}`)),
    /** Only for a reading that the clock shows exactly once. */
    at(local) {
      const instants = new Set(offsets.map((one) => utc(local) - milliseconds(one)));
      const found = [...instants].filter((instant) => reading(instant) === local);
      if (found.length !== 1) throw new Error(`${local} comes ${found.length} times`);
      return found[0];
    },
  };
}
