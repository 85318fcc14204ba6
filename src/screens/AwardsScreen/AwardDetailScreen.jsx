import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useGetAwardProgressQuery } from '../../store/awards/awardApi.js'
import { Button, EmptyState, QueryView, Screen } from '../../ui/index.js'
import { EntityList } from './EntityList.jsx'
import { FilterSubtitle } from './FilterSubtitle.jsx'
import { StatusTabs } from './StatusTabs.jsx'

/** The entities of `route.params.award` with their status under `route.params.filter`. */
export function AwardDetailScreen({ navigation, route }) {
  const { award, filter } = route.params
  const { t } = useTranslation()
  const [statusFilter, setStatusFilter] = useState(null)
  const query = useGetAwardProgressQuery(filter)

  function openContacts({ key, code, title }) {
    navigation.navigate('AwardContacts', { award, entityKey: key, code, title, filter })
  }

  const emptyState = statusFilter && (
    <EmptyState icon="trophy-outline" title={t(`awards.emptyStatuses.${statusFilter}`)}>
      <Button variant="outlined" label={t('awards.showAll')} onPress={() => setStatusFilter(null)} />
    </EmptyState>
  )

  return (
    <Screen title={t(`awards.names.${award}`)} leadingAction="back" headerContent={<FilterSubtitle filter={filter} />}>
      <QueryView query={query}>
        {(progressByAward) => (
          <>
            <StatusTabs counts={progressByAward[award].counts} value={statusFilter} onChange={setStatusFilter} />
            <EntityList
              award={award}
              statusesByKey={progressByAward[award].statusesByKey}
              statusFilter={statusFilter}
              emptyState={emptyState}
              onOpenEntity={openContacts}
            />
          </>
        )}
      </QueryView>
    </Screen>
  )
}
