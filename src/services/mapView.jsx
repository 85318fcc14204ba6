import {
  Camera,
  CircleLayer,
  LineLayer,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  SymbolLayer
} from '@rnmapbox/maps'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'

import { createMapLayerStyles } from '../styles/mapLayers.js'

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/outdoors-v12'
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11'

/**
 * Returns the component that draws a `scene` (see buildMapScene.js) on a Mapbox map, or null without an access token.
 * The map takes no gestures, so it scrolls with the screen. It calls `onError` if its style cannot be loaded.
 */
export function createMapView({ mapboxAccessToken }) {
  if (!mapboxAccessToken) return null
  let sdkSetup = null

  return function MapboxView({ scene, colors, isDark, language, onError }) {
    const [isSdkReady, setIsSdkReady] = useState(false)
    const hasStyleRef = useRef(false)

    // On Android, `setTelemetryEnabled` creates a map of its own: it needs the token and would slow the app's launch.
    useEffect(() => {
      sdkSetup ??= setAccessToken(mapboxAccessToken).then(() => setTelemetryEnabled(false))
      sdkSetup.then(() => setIsSdkReady(true))
    }, [])

    // The event also reports a single missing tile.
    function handleLoadingError() {
      if (!hasStyleRef.current) onError()
    }

    if (!isSdkReady) return null
    const layerStyles = createMapLayerStyles(colors)
    const viewport = { centerCoordinate: [scene.center.lon, scene.center.lat], zoomLevel: scene.zoom }
    return (
      <MapView
        style={styles.map}
        styleURL={isDark ? DARK_STYLE_URL : LIGHT_STYLE_URL}
        projection="mercator"
        localizeLabels={{ locale: language }}
        // A SurfaceView would ignore the card's rounded corners.
        surfaceView={false}
        scrollEnabled={false}
        zoomEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        onDidFinishLoadingStyle={() => (hasStyleRef.current = true)}
        onMapLoadingError={handleLoadingError}
      >
        <Camera {...viewport} defaultSettings={viewport} animationMode="none" animationDuration={0} />
        <ShapeSource id="path" shape={scene.line}>
          <LineLayer id="path-line" style={layerStyles.line} />
        </ShapeSource>
        <ShapeSource id="stations" shape={scene.stations}>
          <CircleLayer id="station-circles" style={layerStyles.circle} />
          <SymbolLayer id="station-labels" style={layerStyles.symbol} />
        </ShapeSource>
      </MapView>
    )
  }
}

const styles = StyleSheet.create({ map: { flex: 1 } })
