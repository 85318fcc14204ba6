import { getEntityStatus } from '@yamabiko/core/awards'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { StatusTile } from './StatusTile.jsx'

const SEA = '..'
// JARL's prefecture numbers. The northern rows continue the last two columns of the southern rows.
const NORTHERN_ROWS = ['.. 01', '.. ..', '.. 02', '04 03', '05 06']
const SOUTHERN_ROWS = [
  '.. .. .. .. .. .. .. .. 30 28 08 07 ..',
  '.. .. .. 32 34 27 22 29 19 09 16 15 14',
  '.. .. 33 35 31 .. 25 23 20 17 13 10 12',
  '41 40 .. .. .. .. 24 21 .. 18 11 .. ..',
  '42 44 .. 38 36 .. 26 .. .. .. .. .. ..',
  '43 45 .. 39 37 .. .. .. .. .. .. .. ..',
  '46 .. .. .. .. .. .. .. .. .. .. .. ..',
  '.. .. 47 .. .. .. .. .. .. .. .. .. ..'
]
const NORTHERN_WIDTH_FRACTION = NORTHERN_ROWS[0].split(' ').length / SOUTHERN_ROWS[0].split(' ').length

/** A tile map of Japan. `children` fill the empty north-west corner and push the map down if they outgrow it. */
export function PrefectureMap({ statusesByKey, children }) {
  const styles = useStyles(createStyles)

  function renderRow(row) {
    return (
      <View key={row} style={styles.row}>
        {row.split(' ').map((code, columnIndex) => (
          <View key={columnIndex} style={styles.cell}>
            {code !== SEA && (
              <StatusTile status={getEntityStatus(code, statusesByKey)} label={code} style={styles.tile} />
            )}
          </View>
        ))}
      </View>
    )
  }

  // Screen readers skip the tiles; the award's list has the same information by name.
  return (
    <View style={styles.map}>
      <View style={styles.row}>
        <View style={styles.corner}>{children}</View>
        <View aria-hidden style={styles.north}>
          {NORTHERN_ROWS.map(renderRow)}
        </View>
      </View>
      <View aria-hidden>{SOUTHERN_ROWS.map(renderRow)}</View>
    </View>
  )
}

const createStyles = ({ spacing, sizes }) => ({
  map: { width: '100%', maxWidth: sizes.maxDialogWidth, alignSelf: 'center' },
  row: { flexDirection: 'row' },
  corner: { flex: 1, gap: 2, paddingBottom: spacing.xs },
  north: { width: `${NORTHERN_WIDTH_FRACTION * 100}%`, alignSelf: 'flex-end' },
  cell: { flex: 1, aspectRatio: 1 },
  tile: { position: 'absolute', top: 1, right: 1, bottom: 1, left: 1 }
})
