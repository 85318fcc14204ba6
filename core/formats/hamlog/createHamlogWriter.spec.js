import { createStoredQso } from '../../../test/fixtures/createStoredQso.js'
import { exportLog, readQsos } from '../../../test/fixtures/logFiles.js'

const exportQso = (overrides) => exportLog('hamlog', [createStoredQso(overrides)])

test('writes 15 quoted cells in JST', () => {
  expect(exportQso({ name: '髙橋', theirAreaCode: '0101' })).toMatchObject({
    text: '"JA1ABC","2026/01/05","10:00J","599","599","7.025","CW","0101","","J  ","髙橋","","","","0"\r\n',
    warnings: []
  })
})

test('writes an imported row back unchanged', async () => {
  const text =
    '"K1QRD","2026/01/02","23:30U","59","59+","145/435","A3J","784A","FN42","EH ","BOB","","","%%Rig#2","24","hQSL"\r\n'
  expect(exportLog('hamlog', await readQsos(text)).text).toBe(text)
})

test.each([
  ['a foreign station with the DX flag', { callsign: 'K1QRD' }, ',"8"\r\n'],
  ['a band without a frequency as its label', { frequencyMhz: null, band: '70cm' }, ',"430",'],
  ['a microwave band in MHz', { frequencyMhz: null, band: '3cm' }, ',"10000",'],
  ['the wave dash of a phone keyboard', { remarks: '9時\u301c' }, '"9時\uff5e"'],
  ['decomposed kana', { name: 'こ\u3099とう' }, '"ごとう"'],
  ['long remarks in two cells', { remarks: `a${'あ'.repeat(30)}` }, `"a${'あ'.repeat(26)}","ああああ"`],
  ['remarks split at a space', { remarks: `${'a'.repeat(50)} second` }, 'a","second"']
])('writes %s without a warning', (_name, overrides, expected) => {
  expect(exportQso(overrides)).toMatchObject({ text: expect.stringContaining(expected), warnings: [] })
})

test.each([
  ['replaced', 'name', 'José 𠮷', 'Jose ?'],
  ['replaced', 'remarks', 'a\nb', 'a b'],
  ['shortened', 'frequencyMhz', '14.075954', '14.0759'],
  ['shortened', 'name', `a${'あ'.repeat(40)}`, `a${'あ'.repeat(31)}`],
  ['overDefaultWidth', 'name', 'やまびこクラブ', 'やまびこクラブ']
])('reports %s for %s', (code, field, value, writtenValue) => {
  expect(exportQso({ [field]: value })).toMatchObject({
    text: expect.stringContaining(`"${writtenValue}"`),
    warnings: [{ code, field, count: 1, examples: [{ callsign: 'JA1ABC', value, writtenValue }] }]
  })
})

test('counts every affected contact and keeps three examples', () => {
  const { warnings } = exportLog('hamlog', Array(5).fill(createStoredQso({ name: 'José' })))
  expect(warnings).toMatchObject([{ count: 5, examples: [{}, {}, {}] }])
})
