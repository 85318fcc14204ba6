import { configureStore, createSlice, original } from '@reduxjs/toolkit'
import {
  applyArea,
  applyFill,
  applySuggestion,
  changeField,
  hasTypedDate,
  normalizeCallsign,
  validateField
} from '@yamabiko/core'

const EDITOR_BY_FIELD = {
  date: 'time',
  time: 'time',
  frequencyMhz: 'signal',
  submode: 'signal',
  qslSentDate: 'qsl',
  qslRcvdDate: 'qsl'
}

const SECTION_BY_FIELD = {
  myCallsign: 'myStation',
  myQth: 'myStation',
  myAreaCode: 'myStation',
  myGrid: 'myStation',
  myAltitudeM: 'myStation',
  weather: 'myStation',
  powerW: 'equipment',
  remarks: 'remarks'
}

function getInitialEditor(form) {
  return hasTypedDate(form) ? 'time' : null
}

/** Replaces the form and hides each error that no longer applies or whose field is being corrected. */
function updateForm(state, changeForm) {
  const previousForm = original(state.form)
  const form = changeForm(previousForm)
  state.form = form
  for (const fieldName of Object.keys(state.errorCodes)) {
    const isValueChanged = form.values[fieldName] !== previousForm.values[fieldName]
    if (isValueChanged || !validateField(form, fieldName)) delete state.errorCodes[fieldName]
  }
}

const formSlice = createSlice({
  name: 'form',
  initialState: {
    form: null,
    errorCodes: {},
    openEditor: null,
    unfoldedSections: {},
    /** The field that has the focus, or had it last. */
    activeFieldName: null,
    /** The field that takes the focus as soon as it is mounted. */
    focusRequest: null
  },
  reducers: {
    replaceForm(state, { payload: form }) {
      Object.assign(state, { form, errorCodes: {}, openEditor: getInitialEditor(form) })
    },
    refreshForm(state, { payload: form }) {
      updateForm(state, () => form)
    },
    setFieldValue(state, { payload: { fieldName, value } }) {
      updateForm(state, (form) => changeField(form, fieldName, value))
      // An editor that was open only for an error or a missing frequency must not close at the first character.
      state.openEditor = EDITOR_BY_FIELD[fieldName] ?? state.openEditor
    },
    pickSuggestion(state, { payload: suggestion }) {
      updateForm(state, (form) => applySuggestion(form, suggestion))
      state.focusRequest = 'callsign'
    },
    pickArea(state, { payload: { side, areaCode, address } }) {
      updateForm(state, (form) => applyArea(form, side, { areaCode, address }))
    },
    fillFields(state, { payload: qsoFields }) {
      updateForm(state, (form) => applyFill(form, qsoFields))
    },
    showFieldError(state, { payload: fieldName }) {
      const errorCode = validateField(state.form, fieldName)
      if (errorCode) state.errorCodes[fieldName] = errorCode
    },
    showErrors(state, { payload: errorCodes }) {
      const fieldNames = Object.keys(errorCodes)
      const sectionNames = fieldNames.map((fieldName) => SECTION_BY_FIELD[fieldName]).filter(Boolean)
      for (const sectionName of sectionNames) state.unfoldedSections[sectionName] = true
      state.errorCodes = errorCodes
      state.focusRequest = fieldNames[0]
    },
    toggleEditor(state, { payload: editorName }) {
      state.openEditor = state.openEditor === editorName ? null : editorName
    },
    toggleSection(state, { payload: sectionName }) {
      state.unfoldedSections[sectionName] = !state.unfoldedSections[sectionName]
      if (sectionName === 'remarks' && state.unfoldedSections.remarks) state.focusRequest = 'remarks'
    },
    setActiveField(state, { payload: fieldName }) {
      if (state.activeFieldName === 'callsign' && fieldName !== 'callsign') {
        state.form.values.callsign = normalizeCallsign(state.form.values.callsign)
      }
      state.activeFieldName = fieldName
    },
    requestFocus(state, { payload: fieldName }) {
      state.focusRequest = fieldName
    }
  }
})

export const {
  replaceForm,
  refreshForm,
  setFieldValue,
  pickSuggestion,
  pickArea,
  fillFields,
  showFieldError,
  showErrors,
  toggleEditor,
  toggleSection,
  setActiveField,
  requestFocus
} = formSlice.actions

/**
 * An editor (`time`, `signal`, `qsl`) is also open while it has an error, and `signal` while a
 * frequency is missing.
 */
export function selectIsEditorOpen({ form, errorCodes, openEditor }, editorName) {
  const needsFrequency = editorName === 'signal' && form.values.frequencyMhz === '' && !form.editedQso?.band
  const hasError = Object.keys(errorCodes).some((fieldName) => EDITOR_BY_FIELD[fieldName] === editorName)
  return openEditor === editorName || needsFrequency || hasError
}

/**
 * Returns the Redux store of one open QSO form. An edit form can open above a new one, so each has its own store.
 * Fields subscribe to it one by one, so that a keystroke renders only the components that show the changed value.
 */
export function createFormStore(form) {
  const preloadedState = { ...formSlice.getInitialState(), form, openEditor: getInitialEditor(form) }
  return configureStore({ reducer: formSlice.reducer, preloadedState })
}
