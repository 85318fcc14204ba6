import { View } from 'react-native'

import { selectIsEditorOpen } from '../../../store/entry/formStore.js'
import { useStyles } from '../../../styles/useStyles.js'
import { useEditedQso, useFormSelector } from '../hooks/formHooks.js'
import { CallsignRow } from './CallsignRow.jsx'
import { EditorChips } from './EditorChips.jsx'
import { QslEditor } from './QslEditor.jsx'
import { SignalEditor } from './SignalEditor.jsx'
import { StationLine } from './StationLine.jsx'
import { TimeEditor } from './TimeEditor.jsx'

function EditorStrip({ editorName, children }) {
  const styles = useStyles(createStyles)
  const isOpen = useFormSelector((state) => selectIsEditorOpen(state, editorName))
  return isOpen && <View style={styles.strip}>{children}</View>
}

/** The tinted panel with everything that a contact in a run needs. It is orange for a new contact, blue for an edit. */
export function EntryPanel() {
  const styles = useStyles(createStyles)
  const editedQso = useEditedQso()
  return (
    <View style={[styles.panel, editedQso && styles.editPanel]}>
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
      <CallsignRow />
      <StationLine />
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  panel: { gap: spacing.sm, padding: spacing.md, backgroundColor: colors.tertiaryContainer },
  editPanel: { backgroundColor: colors.primaryContainer },
  strip: {
    gap: spacing.sm,
    marginBottom: spacing.xs,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.pressed
  }
})
