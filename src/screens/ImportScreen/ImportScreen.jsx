import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionBar, Button, ButtonRow, Screen } from '../../ui/index.js'
import { TaskView } from '../components/TaskView.jsx'
import { ImportIntroduction } from './ImportIntroduction.jsx'
import { ImportPreview, isAwaitingAnswer } from './ImportPreview.jsx'
import { ImportRefusal } from './ImportRefusal.jsx'
import { ImportReport } from './ImportReport.jsx'
import { UndoButton } from './UndoButton.jsx'
import { useImport } from './useImport.js'

export function ImportScreen({ navigation }) {
  const { t } = useTranslation()
  const [queueUnsentCards, setQueueUnsentCards] = useState(true)
  const { file, readOptions, readError, preview, report, progress, ...actions } = useImport()
  const fileProps = { file, readOptions, onChooseFile: actions.chooseFile, onChangeOptions: actions.changeReadOptions }

  function renderContent() {
    if (report) return <ImportReport file={file} report={report} onAddSkippedRows={actions.addSkippedRows} />
    if (readError) return <ImportRefusal {...fileProps} error={readError} />
    if (!preview) return <ImportIntroduction />
    return (
      <ImportPreview
        {...fileProps}
        preview={preview}
        queueUnsentCards={queueUnsentCards}
        onChangeQueueUnsentCards={setQueueUnsentCards}
      />
    )
  }

  function renderButtons() {
    if (report) {
      return (
        <ButtonRow>
          {report.addedQsoIds.length > 0 && (
            <UndoButton qsoCount={report.addedQsoIds.length} onUndo={actions.removeAddedRows} />
          )}
          <Button label={t('common.done')} onPress={() => navigation.popTo('Tabs', { screen: 'Log' })} />
        </ButtonRow>
      )
    }
    if (!preview) {
      return <Button label={t(file ? 'importing.chooseAnother' : 'importing.choose')} onPress={actions.chooseFile} />
    }
    const isReady = preview.rows.length > 0 && !isAwaitingAnswer(preview, readOptions)
    const count = preview.plan.newRows.length
    return (
      <Button
        label={isReady && count > 0 ? t('importing.confirm', { count }) : t('importing.title')}
        isDisabled={!isReady}
        onPress={() => actions.confirmImport(queueUnsentCards)}
      />
    )
  }

  return (
    <Screen
      title={t('importing.title')}
      leadingAction="back"
      footer={!progress && <ActionBar>{renderButtons()}</ActionBar>}
    >
      <TaskView icon="tray-arrow-down" keyPrefix="importing.progress" progress={progress} onCancel={actions.cancelTask}>
        {renderContent()}
      </TaskView>
    </Screen>
  )
}
