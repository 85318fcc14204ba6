import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button, EmptyState } from '../../ui/index.js'

/** Replaces the content of a screen whose contact has been deleted. */
export function MissingQsoState() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <EmptyState icon="delete-outline" title={t('detail.missing.title')} message={t('detail.missing.message')}>
      <Button variant="outlined" label={t('common.done')} onPress={() => navigation.goBack()} />
    </EmptyState>
  )
}
