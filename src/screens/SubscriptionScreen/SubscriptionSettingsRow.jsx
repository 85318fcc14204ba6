import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ListRow } from '../../ui/index.js'
import { usePlan } from './usePlan.js'

export function SubscriptionSettingsRow() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { summary } = usePlan()
  return (
    <ListRow
      icon="star-outline"
      title={t('subscription.title')}
      description={summary}
      onPress={() => navigation.navigate('Subscription')}
    />
  )
}
