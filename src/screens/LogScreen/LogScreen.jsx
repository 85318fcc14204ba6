import { useScrollToTop } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../styles/useStyles.js'
import {
  Button,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  IconButton,
  Screen,
  SearchField
} from '../../ui/index.js'
import { QsoList } from '../components/QsoList.jsx'
import { ActiveFilters } from './ActiveFilters.jsx'
import { EMPTY_FILTERS, FilterSheet } from './FilterSheet.jsx'
import { useLogQuery } from './useLogQuery.js'

export function LogScreen({ navigation }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState('')
  const [filters, setFilters] = useState(EMPTY_FILTERS)
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false)
  const { query, isLogEmpty } = useLogQuery({ searchText: searchText.trim(), ...filters })
  const listRef = useRef(null)

  useScrollToTop(listRef)
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [searchText, filters])

  const openNewQso = () => navigation.navigate('QsoForm')

  function clearSearchAndFilters() {
    setSearchText('')
    setFilters(EMPTY_FILTERS)
  }

  const emptyLogState = (
    <EmptyState icon="radio-tower" title={t('log.empty.title')} message={t('log.empty.message')}>
      <Button variant="accent" icon="plus" label={t('log.empty.add')} onPress={openNewQso} />
      <Button variant="text" label={t('log.empty.import')} onPress={() => navigation.navigate('Import')} />
    </EmptyState>
  )
  const noResultState = (
    <EmptyState icon="magnify" title={t('log.noResult.title')} message={t('log.noResult.message')}>
      <Button variant="outlined" label={t('log.noResult.showAll')} onPress={clearSearchAndFilters} />
    </EmptyState>
  )
  const searchField = (
    <SearchField
      label={t('log.search')}
      placeholder={t('log.searchPlaceholder')}
      value={searchText}
      onChangeText={setSearchText}
      accessory={
        <IconButton icon="filter-variant" label={t('log.filters.title')} onPress={() => setIsFilterSheetOpen(true)} />
      }
    />
  )

  return (
    <Screen
      title={t('log.title')}
      actions={
        <IconButton
          icon="trophy-outline"
          label={t('log.awards')}
          color="onHeader"
          onPress={() => navigation.navigate('Awards')}
        />
      }
      headerContent={!isLogEmpty && searchField}
    >
      <ActiveFilters filters={filters} onChange={setFilters} />
      <QsoList
        ref={listRef}
        query={query}
        emptyState={isLogEmpty ? emptyLogState : noResultState}
        contentContainerStyle={styles.list}
      />
      {!query.isLoading && !isLogEmpty && (
        <FloatingButton variant="accent" icon="plus" label={t('log.newQso')} onPress={openNewQso} />
      )}
      {isFilterSheetOpen && (
        <FilterSheet filters={filters} onChange={setFilters} onDismiss={() => setIsFilterSheetOpen(false)} />
      )}
    </Screen>
  )
}

const createStyles = () => ({ list: { paddingBottom: FLOATING_BUTTON_CLEARANCE } })
