import { unescapeFormula } from './formulas.js'

/** Returns a distinct `sourceFields` key for the column at `index`. */
function getSourceKey(headers, index) {
  const header = headers[index]
  if (!header) return `column ${index + 1}`
  const isUsableKey = headers.indexOf(header) === index && header !== '__proto__'
  return isUsableKey ? header : `${header} (column ${index + 1})`
}

function cleanCell(cell) {
  const text = cell.trim()
  // Some programs write `="0101"` so that a spreadsheet keeps the leading zero.
  return text[0] === '=' ? text.replace(/^="([^"]*)"$/, '$1') : unescapeFormula(text)
}

/**
 * Returns a function that sorts the non-blank cells of a row into `texts`, keyed by the field that `fields` has at
 * their index, and `otherTexts`, keyed by header. Several remarks columns are joined.
 */
export function createCellCollector(headers, fields) {
  const sourceKeys = headers.map((_, index) => getSourceKey(headers, index))

  return function collectCells(cells) {
    const texts = {}
    const otherTexts = {}
    for (let index = 0; index < cells.length; index++) {
      const text = cells[index] && cleanCell(cells[index])
      if (text === '') continue
      const field = fields[index]
      if (field && !texts[field]) texts[field] = text
      else if (field === 'remarks') texts.remarks += ` ${text}`
      else otherTexts[sourceKeys[index] ?? getSourceKey(headers, index)] = text
    }
    return { texts, otherTexts }
  }
}
