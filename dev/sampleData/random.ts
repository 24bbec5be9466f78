export interface Random {
  /** Inclusive. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  isTrueWith(probability: number): boolean;
}

/** A Park–Miller generator, so that every run produces the same data. */
export function createRandom(seed: number): Random {
  const MODULUS = 2_147_483_647;
  let state = seed;
  function getFraction(): number {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  }
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
    isTrueWith: (probability) => getFraction() < probability,
  };
}
