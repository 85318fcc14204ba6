/** Returns the stored `{ lat, lon }` of `qth`, which are null if it has no place, or null if it was never sent. */
export async function getGeocodedQth(executor, { qth, isInJapan }) {
  const [row] = await executor.query('SELECT lat, lon FROM geocodedQths WHERE qth = ? AND isInJapan = ?', [
    qth,
    Number(isInJapan)
  ])
  return row ?? null
}

export async function saveGeocodedQth(executor, { qth, isInJapan }, { lat, lon }) {
  await executor.query('INSERT OR REPLACE INTO geocodedQths (qth, isInJapan, lat, lon) VALUES (?, ?, ?, ?)', [
    qth,
    Number(isInJapan),
    lat,
    lon
  ])
}
