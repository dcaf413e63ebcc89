// The rules' cases, written once. Jest runs them on Node, and `npm run test:hermes` on Hermes.
import { dayCases } from './dayCases';
import { reminderCases } from './reminderCases';
import { clockOf } from './zones';

const refusalOf = (work) => () => {
  try {
    work();
  } catch (error) {
    return error.message;
  }
  return 'It was accepted';
};

/** For an engine that is running in this zone. A case passes if `actual()` equals `expected`. */
export function casesIn(zone) {
  const cases = [];
  const check = (name, actual, expected) => cases.push({ name, actual, expected });
  dayCases(clockOf(zone), check, refusalOf);
  reminderCases(clockOf(zone), check, refusalOf);
  return cases;
}
