import { formatUuid } from '../formatUuid';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator: the same `seed` (a positive integer) gives the same sequence. */
export function createRandom(seed) {
  let state = seed;

  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Returns an integer from 0 to `limit` - 1. */
  const getInteger = (limit) => Math.floor(getFraction() * limit);

  return {
    getInteger,
    isHit: (probability) => getFraction() < probability,
    pickElement: (elements) => elements[getInteger(elements.length)],
    createUuid: () => formatUuid(Array.from({ length: 16 }, () => getInteger(256))),
  };
}
