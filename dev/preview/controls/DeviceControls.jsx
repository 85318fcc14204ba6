import { useSyncExternalStore } from 'react'

export function DeviceControls({ services: { network, database } }) {
  const isOnline = useSyncExternalStore(network.subscribe, network.getIsOnline)

  async function resetApp() {
    if (!confirm('Delete every contact and setting of this preview?')) return
    await database.deleteFiles()
    database.setFault(null)
    localStorage.clear()
    location.reload()
  }

  return (
    <fieldset>
      <legend>Device</legend>
      <label>
        Network connected
        <input type="checkbox" checked={isOnline} onChange={(event) => network.setIsOnline(event.target.checked)} />
      </label>
      <label>
        Database fault
        <select
          defaultValue={database.getFault() ?? ''}
          onChange={(event) => database.setFault(event.target.value || null)}
        >
          <option value="">None</option>
          <option value="read">Reads fail</option>
          <option value="write">Writes fail</option>
          <option value="diskFull">Disk is full</option>
          <option value="open">Opening fails at restart</option>
        </select>
      </label>
      <button onClick={() => location.reload()}>Restart app</button>
      <button onClick={resetApp}>Reset app</button>
    </fieldset>
  )
}
