import { useTranslation } from 'react-i18next'

import { ActionBar, Button, ButtonRow, EmptyState, QueryView, Screen } from '../../ui/index.js'
import { TaskView } from '../components/TaskView.jsx'
import { ExportForm } from './ExportForm.jsx'
import { ExportResult } from './ExportResult.jsx'
import { ExportWarnings } from './ExportWarnings.jsx'
import { useExport } from './useExport.js'
import { useExportOptions } from './useExportOptions.js'

export function ExportScreen({ navigation }) {
  const { t } = useTranslation()
  const { query, filter, qsoCount, form } = useExportOptions()
  const { step, output, progress, ...actions } = useExport()
  const hasForm = !query.isError && form.countsByScope.all > 0

  function renderContent() {
    if (step === 'reviewing') return <ExportWarnings warnings={output.warnings} />
    if (step !== 'choosing') return <ExportResult output={output} isConfirmed={step === 'done'} />
    if (hasForm) return <ExportForm {...form} />
    return (
      <QueryView query={query}>
        {() => (
          <EmptyState icon="tray-arrow-up" title={t('exporting.empty.title')} message={t('exporting.empty.message')}>
            <Button
              variant="accent"
              icon="plus"
              label={t('log.empty.add')}
              onPress={() => navigation.navigate('QsoForm')}
            />
          </EmptyState>
        )}
      </QueryView>
    )
  }

  const buttonsByStep = {
    choosing: hasForm && (
      <Button
        icon="share-variant-outline"
        label={qsoCount > 0 ? t('exporting.confirm', { count: qsoCount }) : t('exporting.title')}
        isDisabled={!qsoCount}
        onPress={() => actions.startExport(filter)}
      />
    ),
    reviewing: (
      <ButtonRow>
        <Button variant="outlined" label={t('common.cancel')} onPress={actions.discardOutput} />
        <Button label={t('exporting.share')} onPress={actions.shareFiles} />
      </ButtonRow>
    ),
    unconfirmed: (
      <>
        <Button icon="share-variant-outline" label={t('exporting.shareAgain')} onPress={actions.shareFiles} />
        <Button variant="text" label={t('exporting.markExported')} onPress={actions.confirmShare} />
      </>
    ),
    done: (
      <>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        <Button variant="text" label={t('exporting.shareAgain')} onPress={actions.shareFiles} />
      </>
    )
  }
  const buttons = !progress && buttonsByStep[step]

  return (
    <Screen title={t('exporting.title')} leadingAction="back" footer={buttons && <ActionBar>{buttons}</ActionBar>}>
      <TaskView icon="tray-arrow-up" keyPrefix="exporting.progress" progress={progress} onCancel={actions.cancelTask}>
        {renderContent()}
      </TaskView>
    </Screen>
  )
}
