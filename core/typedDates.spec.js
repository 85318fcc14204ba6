import { parseTypedDate, parseTypedDateRange, parseTypedTime } from './typedDates.js'

describe('parseTypedDate', () => {
  test.each(['2027-01-09', '2027/1/9', '20270109', '２０２７年１月９日'])('reads %s', (text) => {
    expect(parseTypedDate(text)).toBe('2027-01-09')
  })

  test.each(['', '2027-02-30', '01/09/2027', '202719'])('rejects %j', (text) => {
    expect(parseTypedDate(text)).toBeNull()
  })
})

describe('parseTypedTime', () => {
  test.each(['0932', '932', '9:32', '０９：３２'])('reads %s', (text) => {
    expect(parseTypedTime(text)).toBe('09:32')
  })

  test.each(['', '9', '2400', '0960'])('rejects %j', (text) => {
    expect(parseTypedTime(text)).toBeNull()
  })
})

describe('parseTypedDateRange', () => {
  test('leaves a blank date open', () => {
    expect(parseTypedDateRange({ fromDate: '2027/1/9', toDate: ' ' }).range).toEqual({
      fromDate: '2027-01-09',
      toDate: null
    })
  })

  test('names the field that holds no date', () => {
    expect(parseTypedDateRange({ fromDate: '2027', toDate: '' })).toEqual({
      range: null,
      errorCodes: { fromDate: 'date' }
    })
  })

  test('rejects an end before the start', () => {
    expect(parseTypedDateRange({ fromDate: '20270109', toDate: '20270108' }).errorCodes).toEqual({
      toDate: 'dateOrder'
    })
  })
})
