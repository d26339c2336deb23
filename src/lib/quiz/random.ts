/** Returns a uniformly distributed number in [0, 1). */
export type GetRandomNumber = () => number;

/**
 * Yields `values` in random order, reordering the array as it goes (Fisher-Yates). Taking n values
 * costs n steps, whatever the length.
 */
export function* iterateRandomly<Value>(values: Value[], getRandomNumber: GetRandomNumber) {
  for (const [index, displaced] of values.entries()) {
    const drawnIndex = index + Math.floor(getRandomNumber() * (values.length - index));
    const drawn = values[drawnIndex] ?? displaced;
    values[drawnIndex] = displaced;
    values[index] = drawn;
    yield drawn;
  }
}

export function shuffleValues<Value>(values: Value[], getRandomNumber: GetRandomNumber): Value[] {
  return [...iterateRandomly([...values], getRandomNumber)];
}
