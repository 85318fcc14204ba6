import { changeField, createEditForm, createNewForm } from '@yamabiko/core'

import { createStoredQso } from './createStoredQso.js'

export const FORM_NOW_MS = Date.parse('2027-01-09T01:42:30.500Z')

const EMPTY_PROFILE = { myCallsign: '', defaultQth: null, defaultLat: null, defaultLon: null }

/** Returns a new contact's form at `FORM_NOW_MS`. `overrides` are options of `createNewForm`. */
export function createTestForm(overrides) {
  const options = { stationProfile: EMPTY_PROFILE, carryOver: null, presets: [], timeZone: 'UTC', nowMs: FORM_NOW_MS }
  return createNewForm({ ...options, ...overrides })
}

/** Returns the form that edits a contact built from `createQsoInput(overrides)`. */
export function createTestEditForm(overrides, timeZone = 'UTC') {
  return createEditForm(createStoredQso(overrides), timeZone)
}

/** Enters `values` into `form` in their order, as a user would. */
export function typeValues(form, values) {
  return Object.entries(values).reduce((result, [fieldName, value]) => changeField(result, fieldName, value), form)
}
