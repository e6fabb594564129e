/**
 * The number that each item of a list shows: the one it is written with, so that verses 153, 154 and
 * 183 keep theirs. Only a list that repeats one number, such as "1. 1. 1.", is counted.
 */
export function shownListNumbers(written: number[]): number[] {
  const repeatsOneNumber = written.every((number) => number === written[0]);
  return repeatsOneNumber ? written.map((number, index) => number + index) : written;
}
