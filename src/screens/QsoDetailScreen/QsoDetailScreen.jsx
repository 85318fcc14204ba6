import { useTranslation } from 'react-i18next'

import { useGetQsoQuery } from '../../store/qsos/qsoApi.js'
import { Card, QueryView, Screen, ScrollContent, Text } from '../../ui/index.js'
import { BlacklistBanner } from '../components/BlacklistBanner.jsx'
import { MissingQsoState } from '../components/MissingQsoState.jsx'
import { DetailActions } from './DetailActions.jsx'
import { DetailHeading } from './DetailHeading.jsx'
import { DistanceCard } from './DistanceCard.jsx'
import { QslCard } from './QslCard.jsx'
import { SignalCard } from './SignalCard.jsx'
import { MyStationCard, TheirStationCard } from './StationCards.jsx'

export function QsoDetailScreen({ route }) {
  const { t } = useTranslation()
  const query = useGetQsoQuery(route.params.qsoId)
  const qso = query.data

  function renderContent() {
    if (!qso) return <MissingQsoState />
    return (
      <>
        <BlacklistBanner callsign={qso.callsign} />
        <ScrollContent>
          <SignalCard qso={qso} />
          <DistanceCard qso={qso} />
          <QslCard qso={qso} />
          {qso.remarks && (
            <Card title={t('common.fields.remarks')}>
              <Text selectable>{qso.remarks}</Text>
            </Card>
          )}
          <TheirStationCard qso={qso} />
          <MyStationCard qso={qso} />
        </ScrollContent>
      </>
    )
  }

  return (
    <Screen
      leadingAction="back"
      actions={qso && <DetailActions qso={qso} />}
      headerContent={qso && <DetailHeading qso={qso} />}
    >
      <QueryView query={query}>{renderContent}</QueryView>
    </Screen>
  )
}
