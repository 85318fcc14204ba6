import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useFindBlacklistEntryQuery } from '../../store/blacklist/blacklistApi.js'
import { Button } from '../../ui/index.js'
import { BlacklistEntryDialog } from '../components/BlacklistEntryDialog.jsx'

export function BlacklistButton({ baseCallsign }) {
  const { t } = useTranslation()
  const { data: entry } = useFindBlacklistEntryQuery(baseCallsign)
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  return (
    <>
      <Button
        variant="destructive"
        label={t(entry ? 'common.editBlacklistEntry' : 'common.addToBlacklist')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <BlacklistEntryDialog callsign={baseCallsign} onDismiss={() => setIsDialogOpen(false)} />}
    </>
  )
}
