import { findDevelopmentSources } from './findDevelopmentSources.js'

// The root itself lies under directories named dev and test, which must not count.
const PROJECT_ROOT = '/home/dev/test/yamabiko'

function findInBundle(path) {
  const sources = ['__prelude__', `${PROJECT_ROOT}/index.js`, `${PROJECT_ROOT}/${path}`]
  return findDevelopmentSources({ sources }, PROJECT_ROOT)
}

test.each(['dev/standIns/billing.js', 'test/fixtures/createQsoInput.js', 'src/App.spec.jsx'])('reports %s', (path) => {
  expect(findInBundle(path)).toEqual([path])
})

test.each(['src/App.jsx', 'core/dates.js', 'node_modules/library/dev/index.js'])('accepts %s', (path) => {
  expect(findInBundle(path)).toEqual([])
})

test('rejects a source map whose paths are not those of the project', () => {
  expect(() => findDevelopmentSources({ sources: ['/other/index.js'] }, PROJECT_ROOT)).toThrow('lacks the entry point')
})
