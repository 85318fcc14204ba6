/** Returns a function that calls `createValue` on its first call and returns that result from then on. */
export function createLazyGetter(createValue) {
  let value
  return () => (value ??= createValue())
}

/** Splits the text of a generated table into rows of cells. */
export function parseRows(text) {
  return text.split('\n').map((line) => line.split('|'))
}

/** Returns a Map from each key in the array `getKeys(item)` to the `items` that have that key. */
export function indexByKeys(items, getKeys) {
  const itemsByKey = new Map()
  for (const item of items) {
    for (const key of getKeys(item)) {
      if (itemsByKey.has(key)) itemsByKey.get(key).push(item)
      else itemsByKey.set(key, [item])
    }
  }
  return itemsByKey
}
