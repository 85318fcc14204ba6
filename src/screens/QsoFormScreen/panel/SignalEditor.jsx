import { getBand, MODES, normalizeFrequency, validateFrequency } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'

import { ASCII_INPUT_PROPS, Notice } from '../../../ui/index.js'
import { getModeLabel } from '../../components/qsoLabels.js'
import { useFormatters } from '../../hooks/useFormatters.js'
import { FieldRow } from '../fields/FieldRow.jsx'
import { DECIMAL_INPUT_PROPS, FormField } from '../fields/FormField.jsx'
import { useBand, useFieldState, useFieldValue } from '../hooks/formHooks.js'
import { ScrollingChoice } from './ScrollingChoice.jsx'

// A shortcut enters the band's nominal frequency, as Japanese paper logs and QSL cards do.
const SHORTCUT_FREQUENCIES = '1.9 3.5 7 10 14 18 21 24 28 50 144 430 1200 2400 5600'.split(' ')
const FREQUENCY_BY_BAND = new Map(SHORTCUT_FREQUENCIES.map((frequencyMhz) => [getBand(frequencyMhz), frequencyMhz]))

const SUBMODE_EXAMPLE_BY_MODE = { DV: 'C4FM', other: 'JT65' }

/** Shows whether or not the editor is open, because the frequency carries over to the next contact. */
export function OutOfBandWarning() {
  const { t } = useTranslation()
  const frequencyMhz = normalizeFrequency(useFieldValue('frequencyMhz'))
  const isOutOfBand = !validateFrequency(frequencyMhz) && !getBand(frequencyMhz)
  return isOutOfBand && <Notice message={t('entry.outOfBand')} />
}

export function SignalEditor() {
  const { t } = useTranslation()
  const { formatBand } = useFormatters()
  const [, setFrequencyText] = useFieldState('frequencyMhz')
  const [mode, setMode] = useFieldState('mode')
  const band = useBand()

  return (
    <>
      <ScrollingChoice
        label={t('common.fields.band')}
        options={[...FREQUENCY_BY_BAND.keys()].map((value) => ({ value, label: formatBand(value) }))}
        value={band}
        onChange={(selectedBand) => setFrequencyText(FREQUENCY_BY_BAND.get(selectedBand))}
      />
      <ScrollingChoice
        label={t('common.fields.mode')}
        options={MODES.map((value) => ({ value, label: getModeLabel({ mode: value }, t) }))}
        value={mode}
        onChange={setMode}
      />
      <FieldRow widths={[150, 120]}>
        <FormField
          {...DECIMAL_INPUT_PROPS}
          returnFieldName="callsign"
          fieldName="frequencyMhz"
          label={t('entry.fields.frequencyMhz')}
        />
        {mode in SUBMODE_EXAMPLE_BY_MODE && (
          <FormField
            {...ASCII_INPUT_PROPS}
            returnFieldName="callsign"
            fieldName="submode"
            label={t('entry.fields.submode')}
            textVariant="mono"
            placeholder={t('entry.example', { value: SUBMODE_EXAMPLE_BY_MODE[mode] })}
          />
        )}
      </FieldRow>
    </>
  )
}
