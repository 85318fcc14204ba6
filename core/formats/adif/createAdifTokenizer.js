import { MAX_SOURCE_LENGTH } from '../limits.js'
import { FALLBACK_TAGS, MAPPED_TAGS, PROGRAM_ID } from './adifTags.js'
import { findValueEnd, LOOKAHEAD_LENGTH } from './findValueEnd.js'

const SPECIFIER_PATTERN = /^([^:<,{}]+)(?::\s*(\d+)\s*(?::[^:<]*)?)?$/
const MAX_CACHED_SPECIFIER_COUNT = 5000

// A space or a line break; after any longer gap the declared length needs a closer look.
const MAX_SEPARATOR_LENGTH = 2
const SPACE_CODE = 0x20

// Every record starts as a copy of this, because an interpreter reads objects of one shape much faster.
const EMPTY_TAGS = Object.fromEntries([...MAPPED_TAGS, ...FALLBACK_TAGS].map((name) => [name, undefined]))

// A log repeats a few hundred specifiers such as `CALL:6`, so each is parsed once.
const specifierCache = new Map()

/** Returns the specifier for the `text` between `<` and `>`, or null. Its `length` is -1 if absent. */
function parseSpecifier(text) {
  const match = text.length <= LOOKAHEAD_LENGTH ? SPECIFIER_PATTERN.exec(text) : null
  if (!match) return null
  const name = match[1].trim().toUpperCase()
  const hasValue = match[2] !== undefined && name !== 'EOR' && name !== 'EOH'
  const specifier = {
    text,
    name,
    length: hasValue ? Number(match[2]) : -1,
    isCall: name === 'CALL',
    isRead: name in EMPTY_TAGS,
    isKept: !MAPPED_TAGS.includes(name),
    successor: null
  }
  if (specifierCache.size >= MAX_CACHED_SPECIFIER_COUNT) specifierCache.clear()
  specifierCache.set(text, specifier)
  return specifier
}

/**
 * Splits ADIF text, written in pieces of any size, into `records` of `{ line, tags, otherTags, sourceLength }`.
 * `tags` holds the non-blank values that fields are read from, and `otherTags` those that have no
 * field, by upper-case name.
 * A record `isIncomplete` if the file ends inside one of its values, or if another contact starts before its <EOR>.
 */
export function createAdifTokenizer(encoding) {
  const records = []
  let openRecord = null
  let pendingText = ''
  let pendingOffset = 0
  let recordOffset = 0
  let newline = null
  let line = 1
  let newlineIndex = -1
  let isOwnExport = false

  function countLinesBefore(text, endIndex) {
    let index = newlineIndex
    for (; index !== -1 && index < endIndex; index = text.indexOf(newline, index + 1)) line++
    newlineIndex = index
  }

  function startRecord(text, index) {
    countLinesBefore(text, index)
    recordOffset = pendingOffset + index
    return { line, tags: { ...EMPTY_TAGS }, otherTags: {}, sourceLength: 0, isIncomplete: false }
  }

  function addRecord(record, endIndex) {
    record.sourceLength += pendingOffset + endIndex - recordOffset
    records.push(record)
  }

  /** Reads the tags of `text` that end before `endLimit`. Returns the index at which the unread text starts. */
  function readTags(text, endLimit) {
    let record = openRecord
    let previousSpecifier = { successor: null }
    let tagStart = text.indexOf('<')
    while (tagStart !== -1 && tagStart < endLimit) {
      const valueStart = text.indexOf('>', tagStart) + 1
      if (valueStart === 0) {
        tagStart = text.indexOf('<', endLimit)
        break
      }
      const specifierText = text.slice(tagStart + 1, valueStart - 1)
      // Records repeat their order of tags, and one comparison is faster than a cache lookup.
      let specifier = previousSpecifier.successor
      if (specifier?.text !== specifierText) {
        specifier = specifierCache.get(specifierText) ?? parseSpecifier(specifierText)
        previousSpecifier.successor = specifier
      }
      if (specifier === null) {
        const innerTagStart = text.lastIndexOf('<', valueStart - 1)
        tagStart = innerTagStart > tagStart ? innerTagStart : text.indexOf('<', valueStart)
        continue
      }

      previousSpecifier = specifier
      const { name, length } = specifier
      let nextTagStart = text.indexOf('<', valueStart)
      if (length > MAX_SOURCE_LENGTH) {
        record ??= startRecord(text, tagStart)
        record.sourceLength += length
      } else if (length >= 0) {
        let valueEnd = valueStart + length
        if (valueEnd > endLimit) break
        record ??= startRecord(text, tagStart)
        const gapLength = nextTagStart - valueEnd
        if (
          gapLength < 0 ||
          gapLength > MAX_SEPARATOR_LENGTH ||
          (gapLength > 0 && text.charCodeAt(valueEnd) > SPACE_CODE)
        ) {
          valueEnd = findValueEnd(text, valueStart, length, isOwnExport ? null : encoding)
          nextTagStart = text.indexOf('<', valueEnd)
          if (valueEnd > text.length) record.isIncomplete = true
        }
        const value = length === 0 ? '' : text.slice(valueStart, valueEnd).trim()
        if (value) {
          if (specifier.isCall && (record.tags.CALL ?? value) !== value) record.isIncomplete = true
          if (specifier.isRead) record.tags[name] = value
          if (specifier.isKept) record.otherTags[name] = value
        }
      } else if (name === 'EOR') {
        if (record) addRecord(record, tagStart)
        record = null
      } else if (name === 'EOH') {
        // In joined files, a header can follow a contact that lacks its <EOR>.
        if (record?.tags.CALL && record.tags.QSO_DATE) addRecord({ ...record, isIncomplete: true }, tagStart)
        isOwnExport = record?.otherTags.PROGRAMID === PROGRAM_ID
        record = null
      }
      tagStart = nextTagStart
    }
    openRecord = record
    return tagStart === -1 ? text.length : tagStart
  }

  function consumeText(addedText, isLastText) {
    // `join` gives a flat string, which is faster to search than the result of `+`.
    const text = [pendingText, addedText].join('')
    newline ??= text.includes('\r') && !text.includes('\n') ? '\r' : '\n'
    newlineIndex = text.indexOf(newline)
    const unreadIndex = readTags(text, isLastText ? text.length + MAX_SOURCE_LENGTH : text.length - LOOKAHEAD_LENGTH)
    countLinesBefore(text, unreadIndex)
    pendingText = text.slice(unreadIndex)
    pendingOffset += unreadIndex
  }

  function writeLastText(text) {
    consumeText(text, true)
    // The last contact may lack its <EOR>.
    if (openRecord?.tags.CALL || openRecord?.tags.QSO_DATE) addRecord(openRecord, 0)
  }

  return { records, writeText: (text) => consumeText(text, false), writeLastText }
}
