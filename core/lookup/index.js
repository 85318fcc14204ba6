export * from './lookupCallsigns.js'
export * from './lookupResults.js'
