/** Returns a deterministic random source (a 32-bit linear congruential generator) for the integer `seed`. */
export function createRandom(seed) {
  let state = seed

  function getFraction() {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0
    return state / 2 ** 32
  }

  const getInteger = (minimum, maximum) => minimum + Math.floor(getFraction() * (maximum - minimum + 1))
  const pickItem = (items) => items[getInteger(0, items.length - 1)]

  return {
    getFraction,
    /** Both bounds are inclusive. */
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem,
    getLetters: (length) => Array.from({ length }, () => pickItem('ABCDEFGHIJKLMNOPQRSTUVWXYZ')).join('')
  }
}
