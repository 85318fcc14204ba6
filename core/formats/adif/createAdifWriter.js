import { resolveCountry } from '../../countries/index.js'
import { PROGRAM_ID, TAG_FORMATTERS } from './adifTags.js'

const ADIF_VERSION = '3.1.6'
const NON_ASCII_PATTERN = /[\u0080-\uffff]/

function formatField(name, value) {
  return `<${name}:${value.length}>${value} `
}

function formatHeader() {
  const createdTimestamp = new Date().toISOString().slice(0, 19).replace(/[-:]/g, '').replace('T', ' ')
  const fields =
    formatField('ADIF_VER', ADIF_VERSION) +
    formatField('PROGRAMID', PROGRAM_ID) +
    formatField('CREATED_TIMESTAMP', createdTimestamp)
  return `${PROGRAM_ID} export\r\n${fields}<EOH>\r\n`
}

function getTags(qso, presetNames) {
  const tags = {}
  TAG_FORMATTERS.forEach((formatTag, name) => {
    const value = formatTag(qso, presetNames)
    if (value) tags[name] = value
  })
  // The meaning of STATE and CNTY depends on the entity.
  if (tags.STATE) tags.DXCC = resolveCountry(qso.callsign)?.dxcc.toString()
  return Object.assign(tags, qso.sourceFields?.adif)
}

/** Non-ASCII values come last, so that a reader that counts bytes instead of characters damages nothing else. */
function formatRecord(tags) {
  let asciiFields = ''
  let nonAsciiFields = ''
  for (const name in tags) {
    const value = tags[name]
    if (!value) continue
    if (NON_ASCII_PATTERN.test(value)) nonAsciiFields += formatField(name, value)
    else asciiFields += formatField(name, value)
  }
  return `${asciiFields}${nonAsciiFields}<EOR>\r\n`
}

export function createAdifWriter(presetNames) {
  return {
    fileExtension: 'adi',
    mimeType: 'application/octet-stream',
    encoding: 'utf-8',
    formatHeader,
    formatRows: (qsos) => qsos.map((qso) => formatRecord(getTags(qso, presetNames))).join('')
  }
}
