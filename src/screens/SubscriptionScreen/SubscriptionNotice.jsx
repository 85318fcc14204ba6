import { useTranslation } from 'react-i18next'

import { Notice } from '../../ui/index.js'
import { usePlan } from './usePlan.js'

const STYLE_BY_OUTCOME = {
  cancelled: { tone: 'neutral' },
  none: { tone: 'neutral' },
  notOnSale: { tone: 'neutral' },
  inactive: { tone: 'warning' },
  unverified: { tone: 'warning', icon: 'cloud-off-outline' },
  refused: { tone: 'error', icon: 'credit-card-off-outline' },
  billingUnreachable: { tone: 'error', icon: 'cloud-off-outline' },
  invalidReceipt: { tone: 'error' }
}
const STYLE_BY_PLAN_STATUS = {
  renewing: { tone: 'success' },
  ending: { tone: 'primary', icon: 'calendar-end' },
  pending: { tone: 'warning', icon: 'timer-sand' },
  lapsed: { tone: 'warning', icon: 'calendar-remove-outline' }
}

/** Shows the `outcome` of a store request that needs an explanation, or else the state of the plan. */
export function SubscriptionNotice({ outcome, onManage }) {
  const { t } = useTranslation()
  const { status, summary } = usePlan()
  if (outcome in STYLE_BY_OUTCOME) {
    return (
      <Notice
        {...STYLE_BY_OUTCOME[outcome]}
        title={t(`subscription.outcome.${outcome}.title`)}
        message={t(`subscription.outcome.${outcome}.message`)}
      />
    )
  }
  if (status === 'free') return null
  // A subscription that lapsed after a failed payment resumes once the payment method is corrected in the store.
  const action = status === 'lapsed' ? { label: t('subscription.manage'), onPress: onManage } : null
  return (
    <Notice
      {...STYLE_BY_PLAN_STATUS[status]}
      title={summary}
      action={action}
      message={t(`subscription.plan.${status}.message`)}
    />
  )
}
