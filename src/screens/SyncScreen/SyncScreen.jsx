import { useTranslation } from 'react-i18next'

import { syncApi, useGetSyncStatusQuery } from '../../store/sync/syncApi.js'
import { ActionBar, Button, Notice, QueryView, Screen, ScrollContent, SwitchRow } from '../../ui/index.js'
import { useWrite } from '../hooks/useWrite.js'
import { AccountCard } from './AccountCard.jsx'
import { DuplicatesCard } from './DuplicatesCard.jsx'
import { RejectionsCard } from './RejectionsCard.jsx'
import { StatusCard } from './StatusCard.jsx'
import { SyncIntroduction } from './SyncIntroduction.jsx'

export function SyncScreen({ navigation }) {
  const { t } = useTranslation()
  const query = useGetSyncStatusQuery()
  const [setSyncEnabled] = useWrite(syncApi.endpoints.setSyncEnabled)
  const openSignIn = () => navigation.navigate('SignIn', { email: query.data.email })

  function renderStatus(status) {
    if (status.mode === 'signedOut') return <SyncIntroduction />
    return (
      <ScrollContent>
        {status.mode !== 'expired' && (
          <SwitchRow
            isCard
            title={t('sync.switch.title')}
            description={t('sync.switch.description')}
            value={status.mode === 'on'}
            onChange={setSyncEnabled}
          />
        )}
        <StatusCard status={status} onSignIn={openSignIn} />
        {status.hasDuplicates && <DuplicatesCard />}
        {status.rejectedCount > 0 && <RejectionsCard status={status} />}
        {status.unreadableCount > 0 && (
          <Notice
            title={t('sync.unreadable.title', { count: status.unreadableCount })}
            message={t('sync.unreadable.message')}
          />
        )}
        <AccountCard status={status} />
      </ScrollContent>
    )
  }

  const signInFooter = (
    <ActionBar>
      <Button icon="email-outline" label={t('sync.intro.signIn')} onPress={openSignIn} />
    </ActionBar>
  )
  return (
    <Screen title={t('sync.title')} leadingAction="back" footer={query.data?.mode === 'signedOut' && signInFooter}>
      <QueryView query={query}>{renderStatus}</QueryView>
    </Screen>
  )
}
