import { memo } from 'react'
import { View } from 'react-native'

import { selectIsEditorOpen } from '../../../store/entry/formStore.js'
import { useStyles } from '../../../styles/useStyles.js'
import { BlacklistBanner } from '../../components/BlacklistBanner.jsx'
import { useCallsign, useEditedQso, useFormSelector } from '../hooks/formHooks.js'
import { CallsignRow } from './CallsignRow.jsx'
import { EditorChips } from './EditorChips.jsx'
import { QslEditor } from './QslEditor.jsx'
import { OutOfBandWarning, SignalEditor } from './SignalEditor.jsx'
import { StationLine } from './StationLine.jsx'
import { SuggestionList } from './SuggestionList.jsx'
import { TimeEditor } from './TimeEditor.jsx'

function EditorStrip({ editorName, children }) {
  const styles = useStyles(createStyles)
  const isOpen = useFormSelector((state) => selectIsEditorOpen(state, editorName))
  return isOpen && <View style={styles.strip}>{children}</View>
}

function FormBlacklistBanner() {
  return <BlacklistBanner callsign={useCallsign()} />
}

/**
 * The tinted panel with everything that a contact in a run needs. It is orange for a new contact and blue for an edit.
 * `onCallsignLayout` receives the layout events of the callsign row together with what it shows about the station.
 */
export const EntryPanel = memo(function EntryPanel({ onCallsignLayout }) {
  const styles = useStyles(createStyles)
  const panelStyle = [styles.panel, useEditedQso() && styles.editPanel]
  return (
    <>
      <View style={[panelStyle, styles.editors]}>
        <EditorChips />
        <EditorStrip editorName="time">
          <TimeEditor />
        </EditorStrip>
        <EditorStrip editorName="qsl">
          <QslEditor />
        </EditorStrip>
        <EditorStrip editorName="signal">
          <SignalEditor />
        </EditorStrip>
        <OutOfBandWarning />
      </View>
      <View onLayout={onCallsignLayout}>
        <View style={[panelStyle, styles.station]}>
          <CallsignRow />
          <StationLine />
        </View>
        <FormBlacklistBanner />
      </View>
      <SuggestionList />
    </>
  )
})

const createStyles = ({ colors, spacing }) => ({
  panel: { gap: spacing.sm, paddingHorizontal: spacing.md, backgroundColor: colors.tertiaryContainer },
  editPanel: { backgroundColor: colors.primaryContainer },
  editors: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  station: { paddingBottom: spacing.md },
  strip: {
    gap: spacing.sm,
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background
  }
})
