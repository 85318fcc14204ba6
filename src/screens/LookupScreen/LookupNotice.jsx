import { useTranslation } from 'react-i18next'

import { Button, Notice } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'

const EXPLAINED_ERROR_CODES = ['offline', 'notConfigured', 'rateLimited']
const ERROR_CODES_WITHOUT_RETRY = ['offline', 'notConfigured']

/** Says why a lookup failed or is partial, and offers a retry and the saved result. */
export function LookupNotice({ lookup }) {
  const { t } = useTranslation()
  const { formatShortDate, getDate } = useFormatters()
  const { errorCode, fetchedAt, isFetching, isPartial, result } = lookup
  const retryAction = { label: t('common.retry'), onPress: lookup.retryLookup }

  if (isFetching) return null
  if (isPartial) return <Notice message={t('lookup.notice.partial')} action={retryAction} />
  if (!errorCode) return null

  const date = fetchedAt && formatShortDate(getDate(fetchedAt))
  return (
    <>
      <Notice
        icon={errorCode === 'offline' ? 'wifi-off' : undefined}
        title={result && t('lookup.notice.showingSaved', { date })}
        message={t(`lookup.notice.${EXPLAINED_ERROR_CODES.includes(errorCode) ? errorCode : 'failed'}`)}
        action={ERROR_CODES_WITHOUT_RETRY.includes(errorCode) ? undefined : retryAction}
      />
      {date && !result && (
        <Button
          variant="text"
          icon="history"
          label={t('lookup.notice.showSaved', { date })}
          onPress={lookup.showSavedEntry}
        />
      )}
    </>
  )
}
