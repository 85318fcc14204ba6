import { formatZlogRow, readLogContent, readQsos, ZLOG_HEADER } from '../../../test/fixtures/logFiles.js'

test.each([
  ['cp932', ''],
  ['utf-8', '\uFEFF']
])('reads a Japanese memo in %s', async (fileEncoding, byteOrderMark) => {
  const text = byteOrderMark + ZLOG_HEADER + formatZlogRow({ memo: '表示テスト' })
  const qso = { remarks: '表示テスト NR 10 / 11M', datetimeUtc: '2025-10-11T12:05:00.000Z', frequencyMhz: '7.12' }
  expect(await readLogContent(text, { fileEncoding })).toMatchObject({ format: 'zlog-csv', rows: [{ qso }] })
})

test.each([
  [{}, { rstSent: '59', rstRcvd: '57', qslRoute: 'none', powerW: null }],
  [{ timeZone: 'UTC' }, { datetimeUtc: '2025-10-11T21:05:00.000Z' }],
  [
    { band: '10.4G', frequencyKhz: '' },
    { band: '3cm', frequencyMhz: null }
  ],
  [{ band: '430' }, { band: '70cm', frequencyMhz: null, sourceFields: { zlog: { Freq: '7120.0' } } }],
  [{ qslState: 1 }, { qslRoute: 'bureau', qslSent: 'queued' }]
])('reads %j as %j', async (cells, expected) => {
  expect(await readQsos(ZLOG_HEADER + formatZlogRow(cells))).toMatchObject([expected])
})

test('reads by position under the header of version 2.8, which omits a column', async () => {
  const text = ZLOG_HEADER.replace('"Forced",', '') + formatZlogRow({ qslState: 1 })
  expect(await readQsos(text)).toMatchObject([{ qslSent: 'queued' }])
})

test('reads by header when the user has deleted a column', async () => {
  const text = ZLOG_HEADER.replace('"Power",', '') + formatZlogRow().replace('"M",', '')
  expect(await readQsos(text)).toMatchObject([{ frequencyMhz: '7.12', remarks: 'NR 10 / 11M' }])
})

test('reads the unescaped quotes in a memo of an old version', async () => {
  const text = ZLOG_HEADER + formatZlogRow({ memo: 'said, "TNX"' }) + formatZlogRow()
  expect(await readQsos(text)).toMatchObject([{ remarks: 'said, "TNX" NR 10 / 11M', frequencyMhz: '7.12' }, {}])
})
