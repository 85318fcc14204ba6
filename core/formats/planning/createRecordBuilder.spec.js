import {
  exportLog,
  formatAdifRecord,
  formatHamlogRow,
  readLogContent,
  readQsos
} from '../../../test/fixtures/logFiles.js'
import { countUnsentCards, createRecordBuilder } from './createRecordBuilder.js'

test('counts the cards that have a route and no sent mark', async () => {
  const { rows } = await readLogContent(['J', 'D *', 'J*', 'N'].map((qsl) => formatHamlogRow({ qsl })).join(''))
  expect(countUnsentCards(rows)).toBe(2)
})

describe.each([
  ['hamlog', formatHamlogRow({ qsl: 'M *' }), '"M *"'],
  ['adif', formatAdifRecord({ QSL_SENT: 'Q', QSL_SENT_VIA: 'B' }), '<QSL_SENT:1>Q <QSL_SENT_VIA:1>B'],
  ['adif', formatAdifRecord({ QSL_SENT: 'R' }), '<QSL_SENT:1>R']
])('an unsent %s card with queueUnsentCards false', (format, text, marks) => {
  test('stays out of the queue', async () => {
    expect(await readQsos(text, { queueUnsentCards: false })).toMatchObject([{ qslRoute: 'bureau', qslSent: 'no' }])
  })

  test(`is exported as ${marks}`, async () => {
    expect(exportLog(format, await readQsos(text, { queueUnsentCards: false })).text).toContain(marks)
  })
})

describe('presets', () => {
  const TEXT = formatAdifRecord({ MY_RIG: 'ic-705' })

  test('a stored preset is found by name in any letter case', async () => {
    const builder = createRecordBuilder({ presets: [{ id: 'stored', kind: 'radio', name: 'IC-705' }] })
    const { rows } = await readLogContent(TEXT)
    expect(builder.buildRecords(rows)).toMatchObject({ qsos: [{ radioPresetId: 'stored' }], presets: [] })
  })

  test('a new name creates one preset for all pages', async () => {
    const builder = createRecordBuilder()
    const { rows } = await readLogContent(TEXT)
    const { presets } = builder.buildRecords(rows)
    expect(presets).toMatchObject([{ kind: 'radio', name: 'ic-705' }])
    expect(builder.buildRecords(rows)).toMatchObject({ qsos: [{ radioPresetId: presets[0].id }], presets: [] })
  })
})
