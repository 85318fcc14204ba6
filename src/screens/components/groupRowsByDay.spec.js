import { groupRowsByDay } from './groupRowsByDay.js'

const createRow = (id, date) => ({ id, datetimeUtc: `${date}T12:00:00.000Z` })
const getDate = (timestamp) => timestamp.slice(0, 10)

const PAGES = [
  { rows: [createRow('a', '2026-01-06'), createRow('b', '2026-01-05')], remainingDayCount: 4 },
  { rows: [createRow('c', '2026-01-05')], remainingDayCount: 3 }
]

test('a day that spans two pages has one header', () => {
  expect(groupRowsByDay(PAGES, getDate).items.map((item) => item.key)).toEqual([
    '2026-01-06',
    'a',
    '2026-01-05',
    'b',
    'c'
  ])
})

test('the last day’s count includes the contacts that are not loaded yet', () => {
  const { items, dayIndexes } = groupRowsByDay(PAGES, getDate)
  expect(dayIndexes.map((index) => items[index].qsoCount)).toEqual([1, 5])
})
