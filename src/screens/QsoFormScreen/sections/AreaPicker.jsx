import { FlashList } from '@shopify/flash-list'
import { searchMunicipalities } from '@yamabiko/core'
import { useDeferredValue, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles/useStyles.js'
import { BottomSheet, EmptyState, ListRow, SearchField, Text } from '../../../ui/index.js'

// Hokkaido, the largest prefecture, has fewer municipalities than this.
const MAX_RESULT_COUNT = 200

/** Searches the bundled municipality table. `onSelect` receives a row of `searchMunicipalities`. */
export function AreaPicker({ title, onSelect, onDismiss }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState('')
  const query = useDeferredValue(searchText.trim())
  const municipalities = useMemo(() => (query === '' ? [] : searchMunicipalities(query, MAX_RESULT_COUNT)), [query])

  function renderMunicipality({ item }) {
    return (
      <ListRow
        title={item.address}
        description={item.romajiAddress}
        accessory={<Text variant="monoStrong">{item.areaCode}</Text>}
        onPress={() => onSelect(item)}
      />
    )
  }

  return (
    <BottomSheet isFullHeight title={title} onDismiss={onDismiss}>
      <SearchField
        autoFocus
        label={t('entry.area.search')}
        placeholder={t('entry.area.placeholder')}
        value={searchText}
        style={styles.search}
        onChangeText={setSearchText}
      />
      {municipalities.length === 0 ? (
        <EmptyState
          icon="map-search-outline"
          title={t(query === '' ? 'entry.area.promptTitle' : 'entry.area.noResultTitle')}
          message={t('entry.area.examples')}
        />
      ) : (
        <FlashList
          key={query}
          keyboardShouldPersistTaps="handled"
          data={municipalities}
          keyExtractor={(municipality) => municipality.jisCode}
          renderItem={renderMunicipality}
        />
      )}
    </BottomSheet>
  )
}

const createStyles = ({ colors }) => ({ search: { borderWidth: 1, borderColor: colors.outline } })
