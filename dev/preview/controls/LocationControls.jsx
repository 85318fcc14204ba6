const LABEL_BY_SCENARIO = {
  mountTakao: 'Mount Takao',
  yokohama: 'Yokohama',
  honolulu: 'Honolulu',
  poorAccuracy: 'Poor accuracy',
  permissionDenied: 'Permission denied',
  servicesOff: 'Services off',
  timeout: 'Timeout'
}

export function LocationControls({ services: { location } }) {
  return (
    <fieldset>
      <legend>Location</legend>
      <label>
        Position fix
        <select defaultValue={location.getScenario()} onChange={(event) => location.setScenario(event.target.value)}>
          {Object.entries(LABEL_BY_SCENARIO).map(([scenarioName, label]) => (
            <option key={scenarioName} value={scenarioName}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <p>The fake geocoder knows Sydney, Honolulu, Seattle, London and São Paulo.</p>
    </fieldset>
  )
}
