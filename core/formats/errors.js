const MAX_FAILURE_VALUE_LENGTH = 40

/** The whole file cannot be imported. The app translates `code` with `parameters`. */
export class LogRefusal extends Error {
  constructor(code, message, parameters = {}) {
    super(message)
    this.name = 'LogRefusal'
    this.code = code
    this.parameters = parameters
  }
}

/** One row cannot be imported. `value` is the start of the offending text. */
export class RowFailure extends Error {
  constructor(reason, text = '') {
    super(`Row failed with reason ${reason}`)
    this.name = 'RowFailure'
    this.reason = reason
    this.value = text.slice(0, MAX_FAILURE_VALUE_LENGTH)
  }
}
