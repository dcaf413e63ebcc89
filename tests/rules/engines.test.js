import { casesIn } from '../engines/cases';
import { ZONES } from '../engines/zones';

test.each(ZONES)('the date and reminder cases hold in $name', (zone) => {
  global.setTimeZone(zone.name);
  const cases = casesIn(zone);
  expect(cases.map(({ name, actual }) => [name, actual()])).toEqual(
    cases.map(({ name, expected }) => [name, expected]),
  );
});
