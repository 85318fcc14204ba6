import { useTranslation } from 'react-i18next'

import { Card } from '../../ui/index.js'
import { NoAnswerLine, StatusLine } from './StatusLine.jsx'

const POSITIVE_ICON = { icon: 'check-circle', iconColor: 'success' }
const NEGATIVE_ICON = { icon: 'alert', iconColor: 'warning' }

export function MembershipCard({ callsign, status, result }) {
  const { t } = useTranslation()
  const hasAnswer = status === 'found' || status === 'notFound'
  return (
    <Card title={t('lookup.jarl.title')}>
      {hasAnswer ? <MembershipLines result={result} /> : <NoAnswerLine callsign={callsign} status={status} />}
    </Card>
  )
}

function MembershipLines({ result: { memberStatus, bureauForwarding, forwardingCallsign } }) {
  const { t } = useTranslation()
  if (memberStatus === 'unknown') return <StatusLine icon="help-circle-outline" text={t('lookup.jarl.unknown')} />
  if (memberStatus === 'nonMember') {
    return (
      <>
        <StatusLine icon="minus-circle" text={t('lookup.jarl.notListed')} detail={t('lookup.jarl.notListedDetail')} />
        <StatusLine {...NEGATIVE_ICON} text={t('lookup.jarl.mayNotForward')} />
      </>
    )
  }
  const forwardingKey = forwardingCallsign ? 'lookup.jarl.forwardsVia' : 'lookup.jarl.forwards'
  return (
    <>
      <StatusLine {...POSITIVE_ICON} text={t('lookup.jarl.member')} />
      {bureauForwarding ? (
        <StatusLine {...POSITIVE_ICON} text={t(forwardingKey, { callsign: forwardingCallsign })} />
      ) : (
        <StatusLine {...NEGATIVE_ICON} text={t('lookup.jarl.doesNotForward')} />
      )}
    </>
  )
}
