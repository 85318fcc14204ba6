import { readdirSync, readFileSync } from 'node:fs'

const SOURCE_DIRECTORY = new URL('../', import.meta.url)

function flattenEntries(value, key) {
  if (typeof value === 'string') return [[key, value]]
  return Object.entries(value).flatMap(([name, child]) => flattenEntries(child, `${key}.${name}`))
}

function readTranslations(language) {
  const directory = new URL(`./${language}/`, import.meta.url)
  const entries = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .flatMap((fileName) =>
      flattenEntries(JSON.parse(readFileSync(new URL(fileName, directory))), fileName.replace('.json', ''))
    )
  return Object.fromEntries(entries)
}

function listPlaceholders(text) {
  return [...new Set(Array.from(text.matchAll(/\{\{(\w+)/g), (match) => match[1]))].sort().join()
}

function listLiteralKeysInSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((path) => /(?<!\.spec)\.jsx?$/.test(path))
    .flatMap((path) => [...readFileSync(new URL(path, SOURCE_DIRECTORY), 'utf8').matchAll(/\bt\('([\w.]+)'/g)])
    .map((match) => match[1])
}

const english = readTranslations('en')
const japanese = readTranslations('ja')

test('English and Japanese have the same keys', () => {
  expect(Object.keys(japanese).sort()).toEqual(Object.keys(english).sort())
})

test('English and Japanese interpolate the same values', () => {
  // An English singular may spell out its count.
  const keys = Object.keys(english).filter((key) => !key.endsWith('_one'))
  expect(keys.filter((key) => listPlaceholders(english[key]) !== listPlaceholders(japanese[key]))).toEqual([])
})

test('every key that the source names has a translation', () => {
  expect(listLiteralKeysInSource().filter((key) => !english[key] && !english[`${key}_other`])).toEqual([])
})
