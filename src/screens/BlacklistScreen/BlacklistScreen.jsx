import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { joinSummary } from '../../i18n/createFormatters.js'
import { useListBlacklistEntriesQuery } from '../../store/blacklist/blacklistApi.js'
import { useStyles } from '../../styles/useStyles.js'
import {
  Button,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  Icon,
  ListRow,
  QueryView,
  Screen
} from '../../ui/index.js'
import { BlacklistEntryDialog } from '../components/BlacklistEntryDialog.jsx'
import { ListCell } from '../components/ListCell.jsx'
import { useFormatters } from '../hooks/useFormatters.js'

export function BlacklistScreen() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { formatDate, getDate } = useFormatters()
  const query = useListBlacklistEntriesQuery()
  // Null closes the dialog, and an empty string opens it for a new entry.
  const [dialogCallsign, setDialogCallsign] = useState(null)
  const addButtonProps = { icon: 'plus', label: t('settings.blacklist.add'), onPress: () => setDialogCallsign('') }

  function renderEntry({ item: entry }) {
    return (
      <ListRow
        title={entry.callsign}
        titleVariant="monoStrong"
        description={joinSummary([entry.reason, formatDate(getDate(entry.addedAt))])}
        accessory={<Icon name="pencil-outline" />}
        onPress={() => setDialogCallsign(entry.callsign)}
      />
    )
  }

  function renderEntries(entries) {
    if (entries.length === 0) {
      return (
        <EmptyState
          icon="alert-octagon-outline"
          title={t('settings.blacklist.emptyTitle')}
          message={t('settings.blacklist.emptyMessage')}
        >
          <Button {...addButtonProps} />
        </EmptyState>
      )
    }
    return (
      <>
        <FlashList
          data={entries}
          renderItem={renderEntry}
          keyExtractor={(entry) => entry.id}
          CellRendererComponent={ListCell}
          contentContainerStyle={styles.list}
        />
        <FloatingButton {...addButtonProps} />
      </>
    )
  }

  return (
    <Screen title={t('settings.blacklist.title')} leadingAction="back">
      <QueryView query={query}>{renderEntries}</QueryView>
      {dialogCallsign !== null && (
        <BlacklistEntryDialog callsign={dialogCallsign} onDismiss={() => setDialogCallsign(null)} />
      )}
    </Screen>
  )
}

const createStyles = () => ({ list: { paddingBottom: FLOATING_BUTTON_CLEARANCE } })
