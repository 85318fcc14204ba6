/** Returns the index of the piece that closes the quoted cell opened at `startIndex`, or -1. */
function findClosingIndex(pieces, startIndex) {
  const opening = pieces[startIndex].slice(0, pieces[startIndex].indexOf('"') + 1)
  for (let index = startIndex; index < pieces.length; index++) {
    const piece = pieces[index].trim()
    if (index === startIndex) {
      if (piece.length > 1 && piece.endsWith('"')) return index
    } else if (piece.length > 1 && pieces[index].startsWith(opening)) {
      return -1
    } else if (piece.endsWith('"')) {
      return index
    }
  }
  return -1
}

/**
 * Splits a line whose quotes break the CSV rules: old zLog does not escape a quote in a memo, and hand-written
 * files have unclosed quotes or a space before the opening one. A quote that encloses nothing stays in the text.
 */
export function splitMalformedLine(lineText, delimiter) {
  const pieces = lineText.split(delimiter)
  const cells = []
  for (let index = 0; index < pieces.length; index++) {
    const closingIndex = pieces[index].trimStart().startsWith('"') ? findClosingIndex(pieces, index) : -1
    if (closingIndex === -1) {
      cells.push(pieces[index])
    } else {
      const quotedCell = pieces.slice(index, closingIndex + 1).join(delimiter)
      cells.push(quotedCell.trim().slice(1, -1).replaceAll('""', '"'))
      index = closingIndex
    }
  }
  return cells
}
