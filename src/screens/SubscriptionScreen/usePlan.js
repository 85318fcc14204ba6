import { getLocalDate } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectEntitlement, selectPlanStatus } from '../../store/entitlement/entitlementSlice.js'
import { useFormatters } from '../hooks/useFormatters.js'

/** Returns the plan's `status` (see `selectPlanStatus`) and its `summary`, such as "Premium · renews 8 Feb 2027". */
export function usePlan() {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const status = useSelector(selectPlanStatus)
  const { expiresAt } = useSelector(selectEntitlement)
  // The stores show this date in the device's time zone, not in the log's.
  const date = expiresAt && formatDate(getLocalDate(new Date(expiresAt)))
  return { status, summary: t(`subscription.plan.${status}.summary`, { date }) }
}
