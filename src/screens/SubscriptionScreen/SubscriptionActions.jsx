import { useTranslation } from 'react-i18next'

import { ActionBar, Button } from '../../ui/index.js'

/** Returns text such as "¥300 a month". `period` is an ISO 8601 duration with one unit, such as `P1M`. */
function formatPrice({ displayPrice, period }, t) {
  const unit = period.slice(-1)
  const unitCount = Number(period.slice(1, -1))
  // Not an i18next plural: Japanese has no singular form, but says 月額 for exactly one month.
  return t(`subscription.price.${unitCount === 1 ? 'single' : 'multiple'}.${unit}`, { price: displayPrice, unitCount })
}

/** The screen's footer: Manage for a subscriber, and otherwise Subscribe with the store's price, and Restore. */
export function SubscriptionActions({ isPremium, offerQuery, runningAction, onAction }) {
  const { t } = useTranslation()

  function getActionProps(actionName) {
    return {
      isLoading: runningAction === actionName,
      isDisabled: Boolean(runningAction) && runningAction !== actionName,
      onPress: () => onAction(actionName)
    }
  }

  function renderMainButton() {
    if (isPremium) return <Button variant="outlined" label={t('subscription.manage')} {...getActionProps('manage')} />
    if (offerQuery.data) {
      const label = t('subscription.subscribe', { price: formatPrice(offerQuery.data, t) })
      return <Button label={label} {...getActionProps('purchase')} />
    }
    if (offerQuery.isFetching) return <Button isLoading label={t('subscription.loadingPrice')} />
    return <Button label={t('common.retry')} onPress={() => offerQuery.refetch()} />
  }

  return (
    <ActionBar>
      {renderMainButton()}
      {!isPremium && <Button variant="text" label={t('subscription.restore')} {...getActionProps('restore')} />}
    </ActionBar>
  )
}
