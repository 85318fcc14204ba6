import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles.js'
import { useServices } from '../../hooks/useServices.js'
import { buildMapScene, MIN_MAP_HEIGHT } from './buildMapScene.js'

/** Both stations of `qso` and the great-circle line between them. */
export function PathMap({ qso, onError }) {
  const styles = useStyles(createStyles)
  const { t, i18n } = useTranslation()
  const { colors, dark: isDark } = useTheme()
  const { MapView } = useServices()
  const [width, setWidth] = useState(0)
  const myLabel = qso.myCallsign ?? t('common.fields.myStation')
  const scene = useMemo(
    () => (width > 0 ? buildMapScene(qso, { width, colors, myLabel }) : null),
    [qso, width, colors, myLabel]
  )

  return (
    <View
      style={[styles.frame, scene && { height: scene.height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {/* A sibling of the map, because an accessible parent would hide the map's attribution button. */}
      <View
        accessible
        role="img"
        aria-label={t('location.map.label', { from: myLabel, to: qso.callsign })}
        style={StyleSheet.absoluteFill}
      />
      {scene && <MapView scene={scene} colors={colors} isDark={isDark} language={i18n.language} onError={onError} />}
    </View>
  )
}

const createStyles = ({ colors }) => ({ frame: { height: MIN_MAP_HEIGHT, backgroundColor: colors.surfaceVariant } })
