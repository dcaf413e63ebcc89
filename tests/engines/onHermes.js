// Bundled by scripts/test-hermes.mjs, which names the zone. Prints a line of JSON for each case.
/* global ZONE_NAME */
import { casesIn } from './cases';
import { ZONES } from './zones';

function outcome(work) {
  try {
    return work();
  } catch (error) {
    return `It threw ${error}`;
  }
}

/**
 * This VM takes summer time for a whole hour, so on Lord Howe its own `Date` is half an hour out in
 * the season that it is not running in. The rules are held to the clock that it has.
 */
function asTheVmHasIt(zone) {
  if (zone.name !== 'Australia/Lord_Howe') return zone;
  const isSummer = new Date().getTimezoneOffset() === -11 * 60;
  const [summer, winter] = isSummer ? ['+11:00', '+10:00'] : ['+11:30', '+10:30'];
  const [[ends], [begins]] = zone.changes;
  return {
    ...zone,
    offset: summer,
    changes: [
      [ends, winter],
      [begins, summer],
    ],
  };
}

const zone = asTheVmHasIt(ZONES.find(({ name }) => name === ZONE_NAME));
for (const { name, actual, expected } of casesIn(zone)) {
  print(JSON.stringify({ name, actual: outcome(actual), expected }));
}
