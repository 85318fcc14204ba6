import { formatAdifRecord, formatHamlogRow, readLogContent, readQsos } from '../../test/fixtures/logFiles.js'
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from './limits.js'

describe('encoding', () => {
  test.each([
    ['utf-8', '表能ソ髙'],
    ['cp932', '表能ソ髙'],
    ['utf-16', '表能ソ髙'],
    ['windows-1252', 'José']
  ])('%s is detected', async (fileEncoding, name) => {
    const log = await readLogContent(formatHamlogRow({ name }), { fileEncoding })
    expect(log).toMatchObject({ encoding: fileEncoding, rows: [{ qso: { name } }] })
  })

  test('is detected from a first non-ASCII byte that comes late', async () => {
    const text = formatHamlogRow().repeat(3000) + formatHamlogRow({ name: '山田' })
    expect((await readQsos(text, { fileEncoding: 'cp932' })).at(-1).name).toBe('山田')
  })

  test('is not decided by an early CP932 word that is also valid UTF-8', async () => {
    const text = formatHamlogRow({ name: 'ﾃｽ' }) + formatHamlogRow().repeat(3000) + formatHamlogRow({ name: '山田' })
    expect((await readQsos(text, { fileEncoding: 'cp932' }))[0].name).toBe('ﾃｽ')
  })

  test('can be overridden', async () => {
    const options = { fileEncoding: 'windows-1252', encoding: 'windows-1252' }
    expect(await readQsos(formatHamlogRow({ name: 'Gérard' }), options)).toMatchObject([{ name: 'Gérard' }])
  })
})

describe('a file of many steps', () => {
  const REMARKS = Array.from({ length: 2000 }, (_, index) => `表示 <${index}>\n"二行目"`)
  const formatQuotedRow = (remarks) => formatHamlogRow({ remarks1: `"${remarks.replaceAll('"', '""')}"` })
  const FILES = [
    ['CSV', REMARKS.map(formatQuotedRow).join('') + formatHamlogRow({ call: '' })],
    ['ADIF', REMARKS.map((NOTES) => formatAdifRecord({ NOTES })).join('') + formatAdifRecord({ CALL: '' })]
  ]

  test.each(FILES)('keeps every value of %s across step boundaries', async (_name, text) => {
    const qsos = await readQsos(text, { fileEncoding: 'cp932' })
    expect(qsos.map((qso) => qso.remarks)).toEqual(REMARKS)
  })

  test.each(FILES)('reports the real line of a failure in %s', async (_name, text) => {
    expect((await readLogContent(text)).failures).toEqual([{ line: 4001, reason: 'callsignMissing', value: '' }])
  })

  test('reports rising progress up to 1', async () => {
    const fractions = []
    await readLogContent(FILES[0][1], { onProgress: (fraction) => fractions.push(fraction) })
    expect(fractions.length).toBeGreaterThan(10)
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second))
    expect(fractions.at(-1)).toBe(1)
  })

  test('stops when onProgress rejects', async () => {
    const onProgress = () => Promise.reject(new Error('Cancelled'))
    await expect(readLogContent(FILES[0][1], { onProgress })).rejects.toThrow('Cancelled')
  })
})

describe('refusals', () => {
  test.each([
    ['an empty file', '', 'noContacts'],
    ['a CSV header without rows', 'Call,Date\n', 'noContacts'],
    ['an ADIF header without records', 'Export <ADIF_VER:5>3.1.6 <EOH>', 'noContacts'],
    ['prose', 'Dear Taro,\nthanks for the card.', 'notALog'],
    ['a table of something else', 'Name,Date,Amount\nCoax,2026-01-05,1200', 'notALog'],
    ['a workbook', 'PK\x03\x04', 'spreadsheetFile'],
    ['too many CSV rows', formatHamlogRow().repeat(MAX_IMPORT_ROWS + 1), 'tooManyRows'],
    ['too many ADIF records', formatAdifRecord().repeat(MAX_IMPORT_ROWS + 1), 'tooManyRows']
  ])('%s', async (_name, content, code) => {
    await expect(readLogContent(content)).rejects.toMatchObject({ name: 'LogRefusal', code })
  })

  test('more than 50 MB', async () => {
    await expect(readLogContent(new Uint8Array(MAX_IMPORT_BYTES + 1))).rejects.toMatchObject({
      code: 'fileTooLarge',
      parameters: { maxMegabytes: 50 }
    })
  })

  test('a chosen format that does not fit', async () => {
    await expect(readLogContent(formatHamlogRow(), { format: 'adif' })).rejects.toMatchObject({
      code: 'formatMismatch'
    })
  })
})

test('the header and blank lines do not count towards the row limit', async () => {
  const { rows } = await readLogContent(`Call,Date\n${'JA1QRA,2026-01-05\n\n'.repeat(MAX_IMPORT_ROWS)}`)
  expect(rows).toHaveLength(MAX_IMPORT_ROWS)
})

test('an ADIF tag in the remarks of a CSV file does not make it ADIF', async () => {
  expect((await readLogContent('Call,Date,Notes\nJA1QRA,2026-01-05,<CALL:4>K1AB<EOR>')).format).toBe('generic-csv')
})

test('the DOS end-of-file character is no row', async () => {
  expect((await readLogContent(`${formatHamlogRow()}\x1a`)).failures).toEqual([])
})

describe('row failures', () => {
  test.each([
    [{ call: '' }, 'callsignMissing', ''],
    [{ call: 'TARO' }, 'callsignInvalid', 'TARO'],
    [{ date: '' }, 'dateMissing', ''],
    [{ date: '25/02/29' }, 'dateInvalid', '25/02/29'],
    [{ time: '25:00J' }, 'timeInvalid', '25:00J']
  ])('%j gives %s', async (cells, reason, value) => {
    const log = await readLogContent(formatHamlogRow(cells) + formatHamlogRow())
    expect(log).toMatchObject({ failures: [{ line: 1, reason, value }], rows: [{ line: 2 }] })
  })

  test.each([
    ['CSV', 22_000, (remarks1) => formatHamlogRow({ remarks1 })],
    ['CSV', 400_000, (remarks1) => formatHamlogRow({ remarks1 })],
    ['ADIF', 22_000, (COMMENT) => formatAdifRecord({ COMMENT })],
    ['ADIF', 400_000, (COMMENT) => formatAdifRecord({ COMMENT })]
  ])('a %s row with %i kanji is too large to sync', async (_name, length, formatRow) => {
    const log = await readLogContent(formatRow('') + formatRow('長'.repeat(length)) + formatRow(''))
    expect(log).toMatchObject({ failures: [{ line: 2, reason: 'recordTooLarge' }], rows: [{ line: 1 }, { line: 3 }] })
  })
})

test.each([2, 5000])('an unclosed quote loses none of the %i following rows', async (rowCount) => {
  const { rows } = await readLogContent(formatHamlogRow({ name: '"Taro' }) + formatHamlogRow().repeat(rowCount))
  expect(rows.map((row) => row.line)).toEqual(Array.from({ length: rowCount + 1 }, (_, index) => index + 1))
})

test('two stray quotes do not enclose the rows between them', async () => {
  const text = formatHamlogRow({ name: '"Taro' }) + formatHamlogRow() + formatHamlogRow({ remarks1: 'dish 12"' })
  expect(await readQsos(text)).toMatchObject([{ name: '"Taro' }, { name: null }, { remarks: 'dish 12"' }])
})

test.each([
  ['LF', '\n', '\r'],
  ['CR', '\r', '\r\n']
])('rows with another line ending follow a first row that ends in %s', async (_name, firstEnding, laterEnding) => {
  const row = formatHamlogRow({ remarks1: '"a\nb"' }).trimEnd()
  const { rows } = await readLogContent(row + firstEnding + (row + laterEnding).repeat(3000))
  expect(rows.map(({ line, qso }) => [line, qso.remarks])).toEqual(
    Array.from({ length: 3001 }, (_, index) => [2 * index + 1, 'a\nb'])
  )
})
