/** A deterministic pseudorandom generator: equal seeds give equal sequences. */
export interface Random {
  /** Returns a number in [0, 1). */
  getFraction(): number;
  /** Returns a number in [minimum, maximum). */
  getNumber(minimum: number, maximum: number): number;
  /** Returns an integer in [minimum, maximum], both inclusive. */
  getInteger(minimum: number, maximum: number): number;
  /** Returns true with the given probability, from 0 to 1. */
  getBoolean(probability: number): boolean;
  /** Returns one element of a non-empty array. */
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns the 32-bit FNV-1a hash of `text`, for use as a seed. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Creates a Mulberry32 generator. The seed is hashed, so consecutive seeds are uncorrelated. */
export function createRandom(seed: number | string): Random {
  let state = hashText(String(seed));

  const getFraction = (): number => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
  const getNumber = (minimum: number, maximum: number): number =>
    minimum + getFraction() * (maximum - minimum);
  const getInteger = (minimum: number, maximum: number): number =>
    Math.floor(getNumber(minimum, maximum + 1));

  return {
    getFraction,
    getNumber,
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
  };
}
