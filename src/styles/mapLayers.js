/** Returns the styles of the contact map's layers by layer type, in the property names of @rnmapbox/maps. */
export function createMapLayerStyles(colors) {
  return {
    line: { lineColor: colors.tertiary, lineWidth: 3, lineCap: 'round', lineJoin: 'round' },
    circle: { circleColor: ['get', 'color'], circleRadius: 6, circleStrokeColor: colors.surface, circleStrokeWidth: 3 },
    symbol: {
      textField: ['get', 'label'],
      textAnchor: ['get', 'anchor'],
      textRadialOffset: 0.8,
      textSize: 13,
      textAllowOverlap: true,
      textColor: ['get', 'color'],
      textHaloColor: colors.surface,
      textHaloWidth: 2
    }
  }
}
