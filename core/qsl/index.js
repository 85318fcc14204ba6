export * from './bureauOrder.js'
export * from './cardEdits.js'
export * from './reminderTimes.js'
