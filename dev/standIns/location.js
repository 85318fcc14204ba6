const MOUNT_TAKAO = { lat: 35.625227, lon: 139.243688, accuracyM: 8, altitudeM: 599.3 }

/** What the device can answer, by scenario name. */
export const LOCATION_SCENARIOS = {
  mountTakao: { position: MOUNT_TAKAO },
  yokohama: { position: { lat: 35.445812, lon: 139.649937, accuracyM: 15, altitudeM: 3.8 } },
  honolulu: { position: { lat: 21.262113, lon: -157.805724, accuracyM: 10, altitudeM: 232 } },
  poorAccuracy: { position: { ...MOUNT_TAKAO, accuracyM: 1800, altitudeM: null } },
  permissionDenied: { failure: 'permissionDenied' },
  servicesOff: { failure: 'servicesOff' },
  timeout: { failure: 'timeout' }
}

/** The location service, plus `getScenario`, `setScenario` and `getOpenedSettings` for tests and dev controls. */
export function createLocationStandIn() {
  const openedSettings = []
  let scenarioName = 'mountTakao'
  return {
    requestPosition: async () => LOCATION_SCENARIOS[scenarioName],
    async openPermissionSettings() {
      openedSettings.push('permission')
    },
    async openServiceSettings() {
      openedSettings.push('service')
    },
    getScenario: () => scenarioName,
    setScenario(nextScenarioName) {
      scenarioName = nextScenarioName
    },
    getOpenedSettings: () => openedSettings
  }
}
