import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../ui/index.js'
import { useCurrentTimeMs } from '../hooks/useCurrentTimeMs.js'

const RESEND_DELAY_SECONDS = 30

/** Counts down from its mounting. It reads the clock, because timers stop while the user is in the mail app. */
export function ResendCodeButton({ isAvailableNow, isLoading, onPress }) {
  const { t } = useTranslation()
  const nowMs = useCurrentTimeMs(1000)
  const [mountedAtMs] = useState(nowMs)
  const secondCount = isAvailableNow ? 0 : RESEND_DELAY_SECONDS - Math.round((nowMs - mountedAtMs) / 1000)
  return (
    <Button
      variant="outlined"
      label={secondCount > 0 ? t('sync.code.resendIn', { secondCount }) : t('sync.code.resend')}
      isDisabled={secondCount > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  )
}
