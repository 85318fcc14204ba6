import { useState, useSyncExternalStore } from 'react'

import { entitlementApi } from '../../../src/store/entitlement/entitlementApi.js'
import { selectEntitlement, selectPlanStatus } from '../../../src/store/entitlement/entitlementSlice.js'
import { BILLING_OUTCOMES } from '../../standIns/billing.js'
import { expirePremium, grantPremium } from '../../standIns/entitlements.js'

const LABEL_BY_CHANGE = { renew: 'Renew', cancel: 'Cancel renewal', expire: 'Expire', refund: 'Refund' }

export function BillingControls({ services: { billing }, store }) {
  const planStatus = useSyncExternalStore(store.subscribe, () => selectPlanStatus(store.getState()))
  const { active, receipt } = useSyncExternalStore(store.subscribe, () => selectEntitlement(store.getState()))
  const [errorMessage, setErrorMessage] = useState(null)

  async function changeSubscription(change) {
    await billing.changeSubscription(change)
    await store.dispatch(entitlementApi.endpoints.refreshEntitlement.initiate(undefined, { track: false })).unwrap()
  }

  function renderButton(label, runAction) {
    async function handleClick() {
      try {
        await runAction()
        setErrorMessage(null)
      } catch (error) {
        setErrorMessage(error.message)
      }
    }
    return (
      <button key={label} onClick={handleClick}>
        {label}
      </button>
    )
  }

  function renderSelect(label, optionName, values) {
    return (
      <label>
        {label}
        <select
          defaultValue={billing.getOptions()[optionName]}
          onChange={(event) => billing.setOptions({ [optionName]: event.target.value })}
        >
          {values.map((value) => (
            <option key={value}>{value}</option>
          ))}
        </select>
      </label>
    )
  }

  return (
    <fieldset>
      <legend>Subscription ({planStatus})</legend>
      {renderButton('Grant Premium', () => store.dispatch(grantPremium()))}
      {renderButton('End Premium', () => store.dispatch(expirePremium()))}
      {active &&
        receipt &&
        Object.entries(LABEL_BY_CHANGE).map(([change, label]) => renderButton(label, () => changeSubscription(change)))}
      {planStatus === 'pending' && renderButton('Approve payment', billing.approvePayment)}
      {renderSelect('Store', 'storeName', ['apple', 'google'])}
      {renderSelect('Purchase outcome', 'outcome', BILLING_OUTCOMES)}
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </fieldset>
  )
}
