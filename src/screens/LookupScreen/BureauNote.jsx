import { getBaseCallsign } from '@yamabiko/core'
import { getCallsignCompleteness, isBureauDeliveryUnlikely } from '@yamabiko/core/lookup'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '../../ui/index.js'
import { useLookupQuery } from './useStationLookup.js'

const TYPING_PAUSE_MS = 1_500

/** JA1RL is both a callsign and the start of JA1RLA, so it counts as complete only after a pause in typing. */
function useIsCallsignComplete(callsign) {
  const completeness = getCallsignCompleteness(callsign)
  const baseCallsign = getBaseCallsign(callsign)
  const [pausedCallsign, setPausedCallsign] = useState(null)

  useEffect(() => {
    if (completeness !== 'ambiguous') return
    const timer = setTimeout(() => setPausedCallsign(baseCallsign), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [completeness, baseCallsign])

  return completeness === 'complete' || pausedCallsign === baseCallsign
}

/** Looks up the form's normalized `callsign` in the background, and shows what affects a card sent by bureau. */
export function BureauNote({ callsign, qslRoute }) {
  const { t } = useTranslation()
  const isComplete = useIsCallsignComplete(callsign)
  const result = useLookupQuery(callsign, isComplete).currentData?.entry?.result

  if (qslRoute !== 'bureau' || !result) return null
  if (isBureauDeliveryUnlikely(result)) {
    const message = t(`lookup.bureauNote.${result.memberStatus}`, { callsign: result.callsign })
    return <Notice title={t('lookup.bureauNote.title')} message={message} />
  }
  if (!result.forwardingCallsign) return null
  const message = t('lookup.jarl.forwardsVia', { callsign: result.forwardingCallsign })
  return <Notice tone="primary" icon="email-fast-outline" message={message} />
}
