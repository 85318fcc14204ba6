import Papa from 'papaparse'

import { MAX_SOURCE_LENGTH } from '../limits.js'
import { splitMalformedLine } from './splitMalformedLine.js'

const CONTENT_PATTERN = /[^\s,;"]/

function countOccurrences(text, character) {
  let count = 0
  for (let index = text.indexOf(character); index !== -1; index = text.indexOf(character, index + 1)) count++
  return count
}

/**
 * Splits CSV text, written in pieces of any size, into `records` of `{ line, cells, sourceLength }`.
 * Blank rows and rows above `firstLine` are left out. Cells are not trimmed, so the last may end in CR.
 */
export function createCsvTokenizer({ delimiter, newline, firstLine = 1, headers = [] }) {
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
    for (const lineText of text.split(newline)) {
      addRecord(lineText, splitMalformedLine(lineText, delimiter))
      line++
    }
    line--
  }

  function addParsedRow(rowText, { data: cells, errors }) {
    const hasPaddedQuote = rowText.includes(paddedQuote) && cells.some((cell) => cell.startsWith(' "'))
    if (errors.length > 0 || hasPaddedQuote) return addMalformedLines(rowText)
    addRecord(rowText, cells)
    line += countOccurrences(rowText, newline)
  }

  /** Adds the rows of `pendingText`. The last one stays pending unless `isLastText`, since it may continue. */
  function parsePendingText(isLastText) {
    // Papa Parse drops a leading byte order mark, as concatenated files have, without counting it in `cursor`.
    const text = pendingText.replace(/^\uFEFF+/, '')
    let rowStart = 0
    Papa.parse(text, {
      delimiter,
      newline,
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
    const lastLineStart = pendingText.lastIndexOf(newline) + 1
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
    const start = isSkippingLine ? text.indexOf(newline) : 0
    if (start === -1) return
    isSkippingLine = false
    pendingText += text.slice(start)
  }

  /** A spreadsheet can save a million rows of bare separators below the table. */
  function dropBlankLines() {
    if (pendingText.includes('"') || CONTENT_PATTERN.test(pendingText)) return
    line += countOccurrences(pendingText, newline)
    pendingText = pendingText.slice(pendingText.lastIndexOf(newline) + 1)
  }

  function writeText(text) {
    appendText(text)
    dropBlankLines()
    parsePendingText(false)
    if (pendingText.length > MAX_SOURCE_LENGTH) flushOversizedRow()
  }

  function writeLastText(text) {
    appendText(text)
    parsePendingText(true)
  }

  return { records, writeText, writeLastText }
}

/** Returns the records in the first `lineCount` lines of `text` that are not blank. */
export function parseFirstRecords(text, { delimiter, newline }, lineCount) {
  const lines = text.split(newline)
  let remainingCount = lineCount
  const lastIndex = lines.findIndex((lineText) => CONTENT_PATTERN.test(lineText) && --remainingCount === 0)
  const tokenizer = createCsvTokenizer({ delimiter, newline })
  tokenizer.writeLastText(lastIndex === -1 ? text : lines.slice(0, lastIndex + 1).join(newline))
  return tokenizer.records
}
