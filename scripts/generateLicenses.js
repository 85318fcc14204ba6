// Usage: node scripts/generateLicenses.js
import { readdirSync, readFileSync } from 'node:fs'

import { writeGeneratedModule } from './tables/writeGeneratedModule.js'

const PROJECT_URL = new URL('../', import.meta.url)
const APP_WORKSPACE_PATHS = ['', 'core']
// Libraries list these build tools and type declarations as dependencies, but the app contains none of their code.
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@expo|@types)\//,
  /^(babel-|metro-(?!runtime$))/,
  /^(commander|find-up|glob|plist|react-devtools-core|tinyglobby|ws|yargs)$/
]
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i

function readProjectFile(path) {
  return readFileSync(new URL(path, PROJECT_URL), 'utf8')
}

const [MIT_TERMS] = readProjectFile('node_modules/react/LICENSE').match(/Permission is hereby.+/s)
const lockedPackages = JSON.parse(readProjectFile('package-lock.json')).packages

/** Returns the lock file path of the package `name` as Node.js resolves it from `dependentPath`. */
function resolvePackagePath(dependentPath, name) {
  const path = dependentPath ? `${dependentPath}/node_modules/${name}` : `node_modules/${name}`
  if (lockedPackages[path] || !dependentPath) return path
  return resolvePackagePath(dependentPath.split('/').slice(0, -1).join('/'), name)
}

function listShippedPackagePaths() {
  const paths = new Set(APP_WORKSPACE_PATHS)
  // A Set's iterator also visits the entries that are added during the loop.
  for (const path of paths) {
    for (const name of Object.keys(lockedPackages[path].dependencies ?? {})) {
      if (!BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) paths.add(resolvePackagePath(path, name))
    }
  }
  return [...paths].filter((path) => !APP_WORKSPACE_PATHS.includes(path) && !lockedPackages[path].link)
}

function readPackageLicense(path) {
  const { name, license, author } = JSON.parse(readProjectFile(`${path}/package.json`))
  const texts = readdirSync(new URL(path, PROJECT_URL))
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .map((fileName) => readProjectFile(`${path}/${fileName}`))
  if (texts.length === 0) {
    if (license !== 'MIT') throw new Error(`${name} has no licence file, and there is no standard text for ${license}`)
    texts.push('MIT License', `Copyright (c) ${author?.name ?? author ?? `the authors of ${name}`}`, MIT_TERMS)
  }
  return { name, isPackage: true, licenseId: license, text: texts.join('\n\n') }
}

/** Returns each section of NOTICE.md as plain text, with the content of a linked licence file in place of the link. */
function readNotices() {
  return [...readProjectFile('NOTICE.md').matchAll(/\n## (.+?)\n(.+?)(?=\n## |$)/gs)].map(([, name, markdown]) => ({
    name,
    isPackage: false,
    text: markdown.replace(/^```.*/gm, '').replace(/^\[Licence text\]\((.+)\)/m, (_, path) => readProjectFile(path))
  }))
}

/** Splits `text` into paragraphs and removes their hard line breaks, which do not fit a phone's width. */
function splitParagraphs(text) {
  return text
    .replace(/^\s*[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n|\n(?=Copyright (?:\(c\)|©|\d))/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
}

const packageLicenses = listShippedPackagePaths()
  .map(readPackageLicense)
  .sort((first, second) => first.name.localeCompare(second.name, 'en'))
const licensesByName = new Map([...readNotices(), ...packageLicenses].map((license) => [license.name, license]))
// Most licences differ only in their copyright line, so each distinct paragraph is stored once.
const paragraphs = [...new Set([...licensesByName.values()].flatMap(({ text }) => splitParagraphs(text)))]
const licenses = [...licensesByName.values()].map(({ text, ...license }) => ({
  ...license,
  paragraphIndexes: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph))
}))

function formatArray(items) {
  return `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`
}

writeGeneratedModule('src/screens/AboutScreen/licenses.generated.js', 'generateLicenses', [
  { name: 'LICENSES', description: 'The sections of NOTICE.md, then the npm packages.', source: formatArray(licenses) },
  { name: 'LICENSE_PARAGRAPHS', description: 'The targets of `paragraphIndexes`.', source: formatArray(paragraphs) }
])
