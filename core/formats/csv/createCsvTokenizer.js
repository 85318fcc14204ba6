import Papa from 'papaparse'

import { MAX_SOURCE_LENGTH } from '../limits.js'
import { splitMalformedLine } from './splitMalformedLine.js'

const CONTENT_PATTERN = /[^\s,;"]/
const DATE_PATTERN = /\d[-/.年]\d\d?[-/.月]\d|\d{8}/
const LINE_BREAK_PATTERN = /\r\n?|\n/
const QUOTED_TEXT_OR_LONE_CR_PATTERN = /(?<=^|[,;\t\r\n"])"[^"]*"?|\r(?=[^\n])/g

function countOccurrences(text, character) {
  let count = 0
  for (let index = text.indexOf(character); index !== -1; index = text.indexOf(character, index + 1)) count++
  return count
}

function countLineBreaks(text) {
  let count = countOccurrences(text, '\n')
  for (let index = text.indexOf('\r'); index !== -1; index = text.indexOf('\r', index + 1)) {
    if (text[index + 1] !== '\n') count++
  }
  return count
}

/**
 * Papa Parse takes one line ending, and a file can mix them. Replaces each lone CR outside a quoted cell with LF.
 * A CR at the end of `text` stays, because the next piece may start with its LF.
 */
function replaceLoneCarriageReturns(text) {
  if (!/\r[^\n]/.test(text)) return text
  return text.replace(QUOTED_TEXT_OR_LONE_CR_PATTERN, (match) => (match === '\r' ? '\n' : match))
}

/** Two stray quotes enclose the rows between them as one valid cell. Each line then looks like a contact. */
function hasEnclosedRows(rowText, cells, delimiter) {
  const minDelimiterCount = Math.floor(cells.length / 2) + 1
  const lines = rowText.split(LINE_BREAK_PATTERN).filter(Boolean)
  return lines.every(
    (lineText) => countOccurrences(lineText, delimiter) >= minDelimiterCount && DATE_PATTERN.test(lineText)
  )
}

/**
 * Splits CSV text, written in pieces of any size, into `records` of `{ line, cells, sourceLength }`.
 * Blank rows and rows above `firstLine` are left out. Cells are not trimmed, so the last may end in CR.
 */
export function createCsvTokenizer({ delimiter, firstLine = 1, headers = [] }) {
  const records = []
  const paddedQuote = `${delimiter} "`
  // Headers count towards a record's size because they become keys of `sourceFields`.
  const headerLength = headers.join('').length
  let pendingText = ''
  let line = 1
  let isSkippingLine = false

  function addRecord(rowText, cells) {
    if (line < firstLine || !CONTENT_PATTERN.test(rowText)) return
    records.push({ line, cells, sourceLength: rowText.length + headerLength })
  }

  // A stray quote makes Papa Parse merge rows. Reading each line by itself keeps the following contacts.
  function addMalformedLines(text) {
    for (const lineText of text.split(LINE_BREAK_PATTERN)) {
      addRecord(lineText, splitMalformedLine(lineText, delimiter))
      line++
    }
    line--
  }

  function addParsedRow(rowText, { data: cells, errors }) {
    const hasPaddedQuote = rowText.includes(paddedQuote) && cells.some((cell) => cell.startsWith(' "'))
    const lineCount = countLineBreaks(rowText)
    if (errors.length > 0 || hasPaddedQuote || (lineCount > 1 && hasEnclosedRows(rowText, cells, delimiter))) {
      return addMalformedLines(rowText)
    }
    addRecord(rowText, cells)
    line += lineCount
  }

  /** Adds the rows of `pendingText`. The last one stays pending unless `isLastText`, since it may continue. */
  function parsePendingText(isLastText) {
    // Papa Parse drops a leading byte order mark, as concatenated files have, without counting it in `cursor`.
    const text = pendingText.replace(/^\uFEFF+/, '')
    let rowStart = 0
    Papa.parse(text, {
      delimiter,
      newline: '\n',
      step: (result) => {
        const rowEnd = result.meta.cursor
        if (rowEnd === text.length && !isLastText) return
        addParsedRow(text.slice(rowStart, rowEnd), result)
        rowStart = rowEnd
      }
    })
    pendingText = text.slice(rowStart)
  }

  /** Bounds `pendingText` where a quote is never closed or a line never ends. */
  function flushOversizedRow() {
    const lastLineStart = Math.max(pendingText.lastIndexOf('\n'), pendingText.lastIndexOf('\r')) + 1
    if (lastLineStart > 0) {
      addMalformedLines(pendingText.slice(0, lastLineStart))
      pendingText = pendingText.slice(lastLineStart)
    } else {
      addRecord(pendingText, [])
      pendingText = ''
      isSkippingLine = true
    }
  }

  function appendText(text) {
    const start = isSkippingLine ? text.search(LINE_BREAK_PATTERN) : 0
    if (start === -1) return
    isSkippingLine = false
    pendingText = replaceLoneCarriageReturns(pendingText + text.slice(start))
  }

  /** A spreadsheet can save a million rows of bare separators below the table. */
  function dropBlankLines() {
    if (pendingText.includes('"') || CONTENT_PATTERN.test(pendingText)) return
    line += countOccurrences(pendingText, '\n')
    pendingText = pendingText.slice(pendingText.lastIndexOf('\n') + 1)
  }

  function writeText(text) {
    appendText(text)
    dropBlankLines()
    parsePendingText(false)
    if (pendingText.length > MAX_SOURCE_LENGTH) flushOversizedRow()
  }

  function writeLastText(text) {
    appendText(`${text}\n`)
    parsePendingText(true)
  }

  return { records, writeText, writeLastText }
}

/** Returns the records in the first `lineCount` lines of `text` that are not blank. */
export function parseFirstRecords(text, delimiter, lineCount) {
  const lines = text.split(LINE_BREAK_PATTERN)
  let remainingCount = lineCount
  const lastIndex = lines.findIndex((lineText) => CONTENT_PATTERN.test(lineText) && --remainingCount === 0)
  const tokenizer = createCsvTokenizer({ delimiter })
  tokenizer.writeLastText(lastIndex === -1 ? text : lines.slice(0, lastIndex + 1).join('\n'))
  return tokenizer.records
}
