/** Groups thousands by hand: making a number format is slow on the way to Home. */
export function numeral(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function countWithNoun(count: number, one: string, many: string = `${one}s`): string {
  return `${numeral(count)} ${count === 1 ? one : many}`;
}
