import { getLocalDate, getQslChanges } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'

import { joinSummary } from '../../i18n/createFormatters.js'
import { qsoApi } from '../../store/qsos/qsoApi.js'
import { Button, ButtonRow, Card, Pill, useSnackbar, WrappingRow } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'
import { useWrite } from '../hooks/useWrite.js'

export function QslCard({ qso }) {
  const { t } = useTranslation()
  const { formatShortDate } = useFormatters()
  const showSnackbar = useSnackbar()
  const [updateQso] = useWrite(qsoApi.endpoints.updateQso)
  const isSent = qso.qslSent === 'sent'

  const applyAction = (action) => updateQso({ id: qso.id, changes: getQslChanges(action, getLocalDate()) })

  /** Clearing a mark also clears its date, which only Undo can bring back. */
  async function clearMark(action, previousValues) {
    const { isSaved } = await applyAction(action)
    if (!isSaved) return
    showSnackbar({
      message: t('detail.qsl.markCleared'),
      action: { label: t('common.undo'), onPress: () => updateQso({ id: qso.id, changes: previousValues }) }
    })
  }

  const clearSentMark = () => clearMark('enqueue', { qslSent: 'sent', qslSentDate: qso.qslSentDate })
  const clearReceivedMark = () => clearMark('markNotReceived', { qslRcvd: true, qslRcvdDate: qso.qslRcvdDate })
  const getMarkLabel = (key, date) => joinSummary([t(key), date && formatShortDate(date)])

  return (
    <Card
      title={joinSummary([t('detail.qsl.title'), t(`common.qslRoutes.${qso.qslRoute}`)])}
      accessory={
        <WrappingRow>
          {qso.qslSent === 'queued' && <Pill tone="warning" label={t('detail.qsl.queued')} />}
          {isSent && <Pill tone="primary" label={getMarkLabel('detail.qsl.sent', qso.qslSentDate)} />}
          {qso.qslRcvd && <Pill tone="success" label={getMarkLabel('detail.qsl.received', qso.qslRcvdDate)} />}
        </WrappingRow>
      }
    >
      <ButtonRow>
        {isSent ? (
          <Button variant="text" label={t('detail.qsl.markNotSent')} onPress={clearSentMark} />
        ) : (
          <Button
            variant={qso.qslSent === 'queued' ? 'primary' : 'outlined'}
            label={t('detail.qsl.markSent')}
            onPress={() => applyAction('markSent')}
          />
        )}
        {qso.qslRcvd ? (
          <Button variant="text" label={t('detail.qsl.markNotReceived')} onPress={clearReceivedMark} />
        ) : (
          <Button variant="outlined" label={t('detail.qsl.markReceived')} onPress={() => applyAction('markReceived')} />
        )}
        {qso.qslSent === 'no' && qso.qslRoute !== 'none' && (
          <Button variant="text" label={t('detail.qsl.enqueue')} onPress={() => applyAction('enqueue')} />
        )}
      </ButtonRow>
    </Card>
  )
}
