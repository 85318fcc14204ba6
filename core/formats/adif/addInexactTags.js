import { TAG_FORMATTERS } from './adifTags.js'

/**
 * Adds to `sourceTags` each converted value of `tags` that an export of `qso` would not reproduce.
 * The other mapped tags need no check, because their fields hold the imported text itself.
 */
export function addInexactTags(sourceTags, tags, qso) {
  function keepIfInexact(name, value) {
    const isInexact = value !== undefined && TAG_FORMATTERS.get(name)(qso) !== value
    if (isInexact) sourceTags[name] = value
    return isInexact
  }

  /** For tags that are only meaningful together. An empty value stops the export from adding the missing half. */
  function keepPairIfInexact(firstName, secondName) {
    if (!keepIfInexact(firstName, tags[firstName]) && !keepIfInexact(secondName, tags[secondName])) return
    sourceTags[firstName] = tags[firstName] ?? ''
    sourceTags[secondName] = tags[secondName] ?? ''
  }

  // Formatting every tag would take longer than parsing the record, so only the doubtful ones are compared.
  if (tags.FREQ && (tags.FREQ !== qso.frequencyMhz || !qso.band || Number.isInteger(Number(tags.FREQ))))
    keepIfInexact('FREQ', tags.FREQ)
  if (tags.BAND && tags.BAND !== qso.band && tags.BAND.toLowerCase() !== qso.band) sourceTags.BAND = tags.BAND
  // MODE FT4 and MODE DV are not kept: they are not ADIF, and LoTW rejects DV.
  if (tags.MODE !== qso.mode || tags.SUBMODE) keepPairIfInexact('MODE', 'SUBMODE')
  if (tags.TX_PWR) keepIfInexact('TX_PWR', tags.TX_PWR)
  if (tags.QSL_SENT) keepIfInexact('QSL_SENT', tags.QSL_SENT)
  if (tags.QSL_SENT_VIA) keepIfInexact('QSL_SENT_VIA', tags.QSL_SENT_VIA)
  if (tags.QSLSDATE) keepIfInexact('QSLSDATE', tags.QSLSDATE)
  if (tags.QSL_RCVD) keepIfInexact('QSL_RCVD', tags.QSL_RCVD)
  if (tags.QSLRDATE) keepIfInexact('QSLRDATE', tags.QSLRDATE)
  if (tags.STATE) keepIfInexact('STATE', tags.STATE)
  if (tags.CNTY) keepIfInexact('CNTY', tags.CNTY)
  if (tags.MY_STATE) keepIfInexact('MY_STATE', tags.MY_STATE)
  if (tags.MY_CNTY) keepIfInexact('MY_CNTY', tags.MY_CNTY)
  if (tags.MY_ALTITUDE) keepIfInexact('MY_ALTITUDE', tags.MY_ALTITUDE)
  if (tags.LAT || tags.LON) keepPairIfInexact('LAT', 'LON')
  if (tags.MY_LAT || tags.MY_LON) keepPairIfInexact('MY_LAT', 'MY_LON')
  if (tags.COMMENT || tags.NOTES) keepPairIfInexact('COMMENT', 'NOTES')
}
