import { AppRegistry } from 'react-native'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import appManifest from '../app.json'
import { App } from './App.jsx'

/** Registers the root component that the native projects start, with `services` as its outside world. */
export function registerApp(services) {
  function AppRoot() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} />
      </SafeAreaProvider>
    )
  }
  AppRegistry.registerComponent(appManifest.name, () => AppRoot)
}
