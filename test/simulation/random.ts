import { sumBy } from "es-toolkit";
import { createSeededRandom } from "@/test/fakes/system";

export type Random = ReturnType<typeof createRandom>;

/** Every choice of a simulation run comes from here, so that its seed reproduces it. */
export function createRandom(seed: number) {
  const getNumber = createSeededRandom(seed);
  const getInteger = (upperBound: number) => Math.floor(getNumber() * upperBound);
  const getHex = (length: number) =>
    getInteger(16 ** length)
      .toString(16)
      .padStart(length, "0");

  return {
    getInteger,
    getBoolean: (probability: number) => getNumber() < probability,
    pickItem: <Item>(items: readonly Item[]): Item | undefined => items[getInteger(items.length)],
    pickWeighted<Item extends { weight: number }>(items: Item[]): Item {
      let remainder = getNumber() * sumBy(items, (item) => item.weight);
      return items.find((item) => (remainder -= item.weight) < 0)!;
    },
    createUuid: () => `${getHex(8)}-${getHex(4)}-4000-8000-${getHex(6)}${getHex(6)}`,
  };
}
