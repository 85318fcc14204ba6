import { memo, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { ActionBar, Button, ButtonRow, Notice, Screen, ScrollContent } from '../../ui/index.js'
import { BureauNote } from '../LookupScreen/BureauNote.jsx'
import { DigitRow } from './fields/DigitRow.jsx'
import { SubmitContext } from './fields/FormField.jsx'
import { useCallsign, useFieldValue, useFormSelector } from './hooks/formHooks.js'
import { ActivateInputContext, useActiveInput } from './hooks/useActiveInput.js'
import { EntryPanel } from './panel/EntryPanel.jsx'
import { EquipmentSection } from './sections/EquipmentSection.jsx'
import { MyStationSection } from './sections/MyStationSection.jsx'
import { RemarksSection } from './sections/RemarksSection.jsx'
import { TheirStationCard } from './sections/TheirStationCard.jsx'

function FormBureauNote() {
  return <BureauNote callsign={useCallsign()} qslRoute={useFieldValue('qslRoute')} />
}

const DetailFields = memo(function DetailFields() {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.sections}>
      <FormBureauNote />
      <TheirStationCard />
      <MyStationSection />
      <EquipmentSection />
      <RemarksSection />
    </View>
  )
})

/** The screen of a new or edited contact. `status` is an element below the panel. Return runs the first button. */
export function FormLayout({ title, status, errorMessage, onSave, onSaveAndNext }) {
  const { t } = useTranslation()
  const { activateInput, insertText, scrollToTop, handleCallsignLayout, scrollProps, contentRef } = useActiveInput()
  const initialValues = useFormSelector((state) => state.form.initialValues)

  // Each contact of a run has its own `initialValues`.
  useEffect(scrollToTop, [scrollToTop, initialValues])

  const footer = (
    <>
      <ActionBar>
        {errorMessage && <Notice tone="error" title={t('entry.notSaved')} message={errorMessage} />}
        <ButtonRow>
          {onSaveAndNext && <Button variant="outlined" label={t('entry.saveAndNext')} onPress={onSaveAndNext} />}
          <Button
            variant="accent"
            icon="check"
            label={t(onSaveAndNext ? 'entry.save' : 'common.save')}
            onPress={onSave}
          />
        </ButtonRow>
      </ActionBar>
      <DigitRow onInsert={insertText} />
    </>
  )

  return (
    <Screen title={title} leadingAction="close" footer={footer}>
      <ScrollContent {...scrollProps} isPadded={false}>
        <View ref={contentRef} collapsable={false}>
          <ActivateInputContext value={activateInput}>
            <SubmitContext value={onSaveAndNext ?? onSave}>
              <EntryPanel onCallsignLayout={handleCallsignLayout} />
              {status}
              <DetailFields />
            </SubmitContext>
          </ActivateInputContext>
        </View>
      </ScrollContent>
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  sections: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.md }
})
