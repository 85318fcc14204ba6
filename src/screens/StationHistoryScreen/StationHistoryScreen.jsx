import { getBaseCallsign } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useListQsosInfiniteQuery } from '../../store/qsos/qsoApi.js'
import { selectTimeZone } from '../../store/settings/settingsSlice.js'
import { Button, EmptyState, Screen } from '../../ui/index.js'
import { QsoList } from '../components/QsoList.jsx'

/** Every contact with the base callsign of `route.params.callsign`. */
export function StationHistoryScreen({ navigation, route }) {
  const { t } = useTranslation()
  const timeZone = useSelector(selectTimeZone)
  const baseCallsign = getBaseCallsign(route.params.callsign)
  const query = useListQsosInfiniteQuery({ baseCallsign, timeZone })
  return (
    <Screen title={t('log.history.title', { callsign: baseCallsign })} leadingAction="back">
      <QsoList
        query={query}
        emptyState={
          <EmptyState
            icon="history"
            title={t('log.history.emptyTitle')}
            message={t('log.history.emptyMessage', { callsign: baseCallsign })}
          >
            <Button variant="outlined" label={t('common.done')} onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </Screen>
  )
}
