import { BlacklistBanner } from '../../components/BlacklistBanner.jsx'
import { BureauNote } from '../../LookupScreen/BureauNote.jsx'
import { useCallsign, useFieldValue } from '../hooks/formHooks.js'

export function FormBlacklistBanner() {
  return <BlacklistBanner callsign={useCallsign()} />
}

export function FormBureauNote() {
  return <BureauNote callsign={useCallsign()} qslRoute={useFieldValue('qslRoute')} />
}
