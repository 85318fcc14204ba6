/** Replaces each CRLF, CR or LF in `text` with `replacement`. */
export function replaceLineBreaks(text, replacement) {
  return text.includes('\n') || text.includes('\r') ? text.replace(/\r\n?|\n/g, replacement) : text
}
