export * from './mergeDuplicateQsos.js'
export * from './protocol.js'
export * from './recordSchemas.js'
export * from './signIn.js'
