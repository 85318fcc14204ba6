import { normalizeSearchText } from '../../text.js'

/** Returns the form in which headers are compared: lower case, without spaces and punctuation. */
export function getHeaderName(header) {
  return normalizeSearchText(header).replace(/[\s_\-./()[\]:#&'・]/g, '')
}
