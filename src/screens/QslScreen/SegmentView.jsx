import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button, EmptyState, IconButton, Screen, useBackButton } from '../../ui/index.js'
import { BatchActions } from './BatchActions.jsx'
import { SegmentBar } from './SegmentBar.jsx'
import { SegmentList } from './SegmentList.jsx'
import { SelectAllButton } from './SelectAllButton.jsx'
import { useCardSelection } from './useCardSelection.js'

const EMPTY_ICON_BY_SEGMENT = { queued: 'email-check-outline', sent: 'email-fast-outline', received: 'mailbox-outline' }

/** The tab's To send, Sent and Received lists, with selection mode. */
export function SegmentView({ segment, onSegmentChange, onCheckIn }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const selection = useCardSelection(segment)
  useBackButton(selection.isActive, selection.endSelection)

  function changeSegment(nextSegment) {
    if (nextSegment !== segment) selection.endSelection()
    onSegmentChange(nextSegment)
  }

  const emptyActionBySegment = {
    queued: () => navigation.navigate('QsoForm'),
    sent: () => changeSegment('queued'),
    received: onCheckIn
  }
  const emptyState = (
    <EmptyState
      icon={EMPTY_ICON_BY_SEGMENT[segment]}
      title={t(`qsl.empty.${segment}.title`)}
      message={t(`qsl.empty.${segment}.message`)}
    >
      <Button variant="outlined" label={t(`qsl.empty.${segment}.action`)} onPress={emptyActionBySegment[segment]} />
    </EmptyState>
  )

  const selectingProps = {
    title: t('qsl.selection.title', { count: selection.cardCount }),
    leadingAction: 'close',
    onLeadingAction: selection.endSelection,
    actions: <SelectAllButton onPress={selection.selectAll} />,
    footer: <BatchActions segment={segment} selection={selection} />
  }
  const browsingProps = {
    title: t('qsl.title'),
    actions: (
      <>
        <IconButton icon="magnify" label={t('qsl.checkIn.open')} color="onHeader" onPress={onCheckIn} />
        <IconButton
          icon="checkbox-multiple-marked-outline"
          label={t('qsl.selection.start')}
          color="onHeader"
          onPress={selection.startSelection}
        />
      </>
    )
  }

  return (
    <Screen
      {...(selection.isActive ? selectingProps : browsingProps)}
      headerContent={<SegmentBar value={segment} onChange={changeSegment} />}
    >
      <SegmentList key={segment} segment={segment} selection={selection} emptyState={emptyState} />
    </Screen>
  )
}
