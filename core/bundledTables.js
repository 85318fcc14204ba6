/** Returns a function that calls `createValue` on its first call and returns that result from then on. */
export function createLazyGetter(createValue) {
  let value
  return () => (value ??= createValue())
}

/** Splits the text of a generated table into rows of cells. */
export function parseRows(text) {
  return text.split('\n').map((line) => line.split('|'))
}
