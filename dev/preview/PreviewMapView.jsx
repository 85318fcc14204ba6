import { wrapLongitude } from '@yamabiko/core'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { feature as convertTopology } from 'topojson-client'

import { createMapLayerStyles } from '../../src/styles/mapLayers.js'

const CONTAINER_STYLE = { position: 'absolute', inset: 0, overflow: 'hidden' }
const LIGHT_PALETTE = { sea: '#CFE0F2', land: '#F4F1E8', coast: '#AEB9C6' }
const DARK_PALETTE = { sea: '#121C2B', land: '#2C3342', coast: '#465066' }
const LAYOUT_PROPERTY_PATTERN = /^(line-(cap|join)|text-(?!color|halo))/

let resourceLoad = null

function loadScript(url) {
  return new Promise((onload, onerror) => {
    document.head.append(Object.assign(document.createElement('script'), { src: url, onload, onerror }))
  })
}

/** world-atlas is spherical: a ring jumps from 180° to -180°, which a flat map would draw across the world. */
function unwrapRing(ring) {
  let previousLon = ring[0][0]
  const longitudes = ring.map(([lon]) => (previousLon += wrapLongitude(lon - previousLon)))
  // Eurasia's ring starts at -180°, so it must be shifted back over its hole, the Caspian Sea.
  const middleLon = (Math.min(...longitudes) + Math.max(...longitudes)) / 2
  const offsetDegrees = wrapLongitude(middleLon) - middleLon
  return ring.map(([, lat], index) => [longitudes[index] + offsetDegrees, lat])
}

async function loadResources() {
  const [topology] = await Promise.all([
    fetch('/vendor/world-atlas/land-50m.json').then((response) => response.json()),
    loadScript('/vendor/maplibre-gl/maplibre-gl.js')
  ])
  const [{ geometry }] = convertTopology(topology, topology.objects.land).features
  return { type: 'MultiPolygon', coordinates: geometry.coordinates.map((rings) => rings.map(unwrapRing)) }
}

/** Converts a layer style of @rnmapbox/maps to a MapLibre layer. */
function createLayer(type, source, layerStyle) {
  const layer = { id: `${source}-${type}`, type, source, layout: {}, paint: {} }
  for (const [styleName, value] of Object.entries(layerStyle)) {
    const propertyName = styleName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)
    layer[LAYOUT_PROPERTY_PATTERN.test(propertyName) ? 'layout' : 'paint'][propertyName] = value
  }
  return layer
}

function createMapStyle({ land, scene, colors, isDark }) {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE
  const layerStyles = createMapLayerStyles(colors)
  return {
    version: 8,
    sources: {
      land: { type: 'geojson', data: land },
      path: { type: 'geojson', data: scene.line },
      stations: { type: 'geojson', data: scene.stations }
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': palette.sea } },
      createLayer('fill', 'land', { fillColor: palette.land }),
      createLayer('line', 'land', { lineColor: palette.coast, lineWidth: 0.6 }),
      createLayer('line', 'path', layerStyles.line),
      createLayer('circle', 'stations', layerStyles.circle),
      createLayer('symbol', 'stations', layerStyles.symbol)
    ]
  }
}

/** The MapView of the browser preview: MapLibre with the coastlines of world-atlas, which needs no network. */
export function PreviewMapView({ scene, colors, isDark, onError }) {
  const containerRef = useRef(null)
  const [land, setLand] = useState(null)
  const [visibleLabels, setVisibleLabels] = useState(null)
  const reportError = useEffectEvent(() => onError())

  useEffect(() => {
    resourceLoad ??= loadResources()
    resourceLoad.then(setLand, () => {
      resourceLoad = null
      reportError()
    })
  }, [])

  useEffect(() => {
    if (!land) return undefined
    const map = new window.maplibregl.Map({
      container: containerRef.current,
      style: createMapStyle({ land, scene, colors, isDark }),
      center: scene.center,
      zoom: scene.zoom,
      interactive: false,
      attributionControl: false,
      fadeDuration: 0
    })
    map.once('idle', () => {
      const features = map.queryRenderedFeatures({ layers: ['stations-circle'] })
      setVisibleLabels([...new Set(features.map(({ properties }) => properties.label))].sort())
    })
    return () => {
      map.remove()
      setVisibleLabels(null)
    }
  }, [land, scene, colors, isDark])

  // Screenshots wait for `data-is-drawing`, and tests read the stations inside the frame from `data-visible-stations`.
  return (
    <div
      ref={containerRef}
      aria-hidden
      data-is-drawing={!visibleLabels}
      data-visible-stations={visibleLabels?.join(', ')}
      style={CONTAINER_STYLE}
    />
  )
}
