import { splitAtSpace } from './splitAtSpace.js'

test.each([
  ['text without a space stays as typed', 'ja1a', 'ja1', 'ja1a', null],
  ['a space at the end is removed', 'JA1ABC ', 'JA1ABC', 'JA1ABC', ''],
  ['a full-width space counts as a space', 'JA1ABC\u3000', 'JA1ABC', 'JA1ABC', ''],
  ['a space in the middle keeps the whole text', 'JA1 ABC', 'JA1ABC', 'JA1ABC', ''],
  ['a space that replaces the selection keeps the text', ' ', 'JA1ABC', 'JA1ABC', ''],
  ['characters after the space overflow', 'JA1ABC 57', 'JA1ABC', 'JA1ABC', '57']
])('%s', (_description, text, previousText, fieldText, overflowText) => {
  expect(splitAtSpace(text, previousText)).toEqual({ fieldText, overflowText })
})
