/** A Mulberry32 generator: the same integer `seed` gives the same sequence on every engine. */
export function createSeededRandom(seed) {
  let state = seed >>> 0;

  function getFraction() {
    state = (state + 0x6d2b79f5) >>> 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));

  return {
    getFraction,
    getInteger,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
  };
}
