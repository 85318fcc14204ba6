import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsPremium } from '../../../store/entitlement/entitlementSlice.js'
import { useStyles } from '../../../styles/useStyles.js'
import { Button, Notice } from '../../../ui/index.js'
import { useServices } from '../../hooks/useServices.js'
import { FillResult } from './FillResult.jsx'
import { useLocationFill } from './useLocationFill.js'

/** The button with all of its messages. `qth` is the form's text for my QTH, and `onFill` receives Qso fields. */
export function FillFromLocation({ qth, onFill }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isPremium = useSelector(selectIsPremium)
  const fill = useLocationFill({ qth, onFill })
  const isFetching = fill.addressStatus === 'loading' || fill.weatherStatus === 'loading'

  function getLabel() {
    if (fill.isLocating) return t('location.fill.locating')
    return isFetching ? t('location.fill.fetching') : t('location.fill.button')
  }

  return (
    <View style={styles.column}>
      <Button
        variant="outlined"
        icon={isPremium ? 'crosshairs-gps' : 'lock-outline'}
        label={getLabel()}
        accessibilityHint={isPremium ? undefined : t('location.fill.lockedHint')}
        isLoading={Boolean(fill.isLocating) || isFetching}
        onPress={isPremium ? fill.fillFields : () => navigation.navigate('Subscription')}
      />
      {fill.failure && <FailureNotice failure={fill.failure} />}
      {fill.position && !isFetching && <FillResult fill={fill} qth={qth} />}
    </View>
  )
}

function FailureNotice({ failure }) {
  const { t } = useTranslation()
  const { location } = useServices()
  const openSettings = { permissionDenied: location.openPermissionSettings, servicesOff: location.openServiceSettings }[
    failure
  ]
  return (
    <Notice
      icon={failure === 'timeout' ? 'crosshairs-question' : 'crosshairs-off'}
      title={t(`location.fill.${failure}.title`)}
      message={t(`location.fill.${failure}.message`)}
      action={openSettings && { label: t('common.openSystemSettings'), onPress: () => openSettings() }}
    />
  )
}

const createStyles = ({ spacing }) => ({ column: { gap: spacing.sm } })
