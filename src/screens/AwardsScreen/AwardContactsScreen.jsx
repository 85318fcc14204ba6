import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useListAwardQsosInfiniteQuery } from '../../store/awards/awardApi.js'
import { selectTimeZone } from '../../store/settings/settingsSlice.js'
import { Button, EmptyState, Screen } from '../../ui/index.js'
import { QsoList } from '../components/QsoList.jsx'
import { FilterSubtitle } from './FilterSubtitle.jsx'

/** The contacts that count for one entity of an award. */
export function AwardContactsScreen({ navigation, route }) {
  const { award, entityKey, code, title, filter } = route.params
  const { t } = useTranslation()
  const timeZone = useSelector(selectTimeZone)
  const query = useListAwardQsosInfiniteQuery({ award, entityKey, filter, timeZone })
  return (
    <Screen title={title} leadingAction="back" headerContent={<FilterSubtitle prefix={code} filter={filter} />}>
      <QsoList
        query={query}
        emptyState={
          <EmptyState
            icon="trophy-outline"
            title={t('awards.noContacts.title')}
            message={t('awards.noContacts.message')}
          >
            <Button variant="outlined" label={t('awards.noContacts.back')} onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </Screen>
  )
}
