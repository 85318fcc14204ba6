import { emailSchema, extractSignInCode } from './signIn.js'

test.each([
  [' JA1ABC@Example.COM ', 'ja1abc@example.com'],
  ['ｊａ１ａｂｃ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'ja1abc@example.com'],
  ['cq..dx.@example.jp', 'cq..dx.@example.jp']
])('emailSchema reads %j as %s', (text, expectedEmail) => {
  expect(emailSchema.parse(text)).toBe(expectedEmail)
})

test.each([
  ['012', '012'],
  ['012 345', '012345'],
  ['０１２３４５', '012345'],
  ['99012345', '012345'],
  ['Within 10 minutes, enter 012345.', '012345']
])('extractSignInCode reads %j as %s', (text, expectedCode) => {
  expect(extractSignInCode(text)).toBe(expectedCode)
})
