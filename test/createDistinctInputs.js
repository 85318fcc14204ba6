const getLetter = (number) => String.fromCharCode(65 + (Math.floor(number) % 26))

/** Returns `inputCount` copies of `overrides` with distinct callsigns in packing order: JA1AAA, JA1AAB and so on. */
export function createDistinctInputs(inputCount, overrides) {
  return Array.from({ length: inputCount }, (_, index) => {
    const suffix = [index / 26 ** 2, index / 26, index].map(getLetter).join('')
    return { callsign: `JA${1 + Math.floor(index / 26 ** 3)}${suffix}`, ...overrides }
  })
}
