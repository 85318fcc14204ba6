import { DATE_ORDERS, parseDate } from '../values/dates.js'

const DATES_PER_STEP = 500
const YEAR_FIRST_PATTERN = /^\d{4}/

function listChoices(text, dateOrders) {
  return dateOrders
    .map((dateOrder) => ({ dateOrder, date: parseDate(text, dateOrder)?.date }))
    .filter((choice) => choice.date)
}

function hasDifferentDates(choices) {
  return choices.some((choice) => choice.date !== choices[0].date)
}

/** Tests whether `text` gives different dates in two of `dateOrders`. */
export function isAmbiguousDate(text, dateOrders) {
  return hasDifferentDates(listChoices(text, dateOrders))
}

/**
 * Finds the order of day, month and year in the cells at `column.index`. Returns `{ dateOrders, dateQuestion }`.
 * `dateOrders` holds the orders that can read every date, or all that can read some if the rows contradict each
 * other, the best first. `dateQuestion` is the first row on which they disagree, or null.
 */
export async function inferDateOrder(records, column, finishStep) {
  const readableCounts = { YMD: 0, DMY: 0, MDY: 0 }
  const questions = []
  for (let index = 0; index < records.length; index++) {
    if (index % DATES_PER_STEP === 0) await finishStep()
    const { line, cells } = records[index]
    const value = cells[column.index]?.trim()
    const text = value && column.restoreDate(value)
    if (!text || YEAR_FIRST_PATTERN.test(text)) continue
    const choices = listChoices(text, DATE_ORDERS)
    for (const { dateOrder } of choices) readableCounts[dateOrder]++
    if (choices.length > 0) questions.push({ line, value, choices })
  }

  const completeOrders = DATE_ORDERS.filter((dateOrder) => readableCounts[dateOrder] === questions.length)
  const partialOrders = DATE_ORDERS.filter((dateOrder) => readableCounts[dateOrder] > 0)
  const dateOrders = completeOrders.length > 0 ? completeOrders : partialOrders
  dateOrders.sort((first, second) => readableCounts[second] - readableCounts[first])
  if (dateOrders.length === 1) return { dateOrders, dateQuestion: null }

  for (const question of questions) {
    const choices = question.choices.filter((choice) => dateOrders.includes(choice.dateOrder))
    if (hasDifferentDates(choices)) return { dateOrders, dateQuestion: { ...question, choices } }
  }
  return { dateOrders, dateQuestion: null }
}
