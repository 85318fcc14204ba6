import { FAKE_STATIONS } from '../../../test/lookup/fakeStations.js'

export function LookupControls() {
  return (
    <fieldset>
      <legend>Lookup</legend>
      <details>
        <summary>Callsigns that the fake MIC and JARL know</summary>
        {FAKE_STATIONS.map(({ callsign, description }) => (
          <p key={callsign}>
            <strong>{callsign}</strong> {description}
          </p>
        ))}
      </details>
    </fieldset>
  )
}
