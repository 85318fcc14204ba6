import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Provider, useSelector } from 'react-redux'

import { RootNavigator } from './navigation/RootNavigator.jsx'
import { ErrorBoundary } from './screens/FailureScreen/ErrorBoundary.jsx'
import { FailureScreen } from './screens/FailureScreen/FailureScreen.jsx'
import { ServicesContext } from './screens/hooks/useServices.js'
import { serializeError } from './store/errors.js'
import { openStore } from './store/openStore.js'
import { selectDisplaySettings, selectLanguage } from './store/settings/settingsSlice.js'
import { LIGHT_COLORS } from './styles/colors.js'
import { UiProvider } from './ui/index.js'

const storePromisesByServices = new WeakMap()

/**
 * Android remounts the app when it recreates the activity, as after a change of language or text size.
 * A second store would share the database connection without sharing its transaction lock.
 */
function openStoreOnce(services) {
  if (!storePromisesByServices.has(services)) {
    const storePromise = openStore(services)
    storePromisesByServices.set(services, storePromise)
    storePromise.catch(() => storePromisesByServices.delete(services))
  }
  return storePromisesByServices.get(services)
}

/** `services` is the app's outside world (see docs/architecture.md). `onStoreOpen` receives the Redux store. */
export function App({ services, onStoreOpen }) {
  const [{ store, error }, setStartup] = useState({})
  const isOpening = !store && !error

  useEffect(() => {
    if (!isOpening) return
    openStoreOnce(services).then(
      (openedStore) => setStartup({ store: openedStore }),
      (openError) => setStartup({ error: serializeError(openError) })
    )
  }, [isOpening, services])

  useEffect(() => {
    if (store) onStoreOpen?.(store)
  }, [store, onStoreOpen])

  if (isOpening) return <View style={styles.launchScreen} />
  if (error) {
    return (
      <UiProvider language={services.locale.getLanguage()} themeSetting="system">
        <FailureScreen
          titleKey="common.startup.title"
          messageKey={`common.startup.${error.code}`}
          detail={error.message}
          onRetry={() => setStartup({})}
        />
      </UiProvider>
    )
  }
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <AppContent />
      </Provider>
    </ServicesContext>
  )
}

function AppContent() {
  const language = useSelector(selectLanguage)
  const { theme } = useSelector(selectDisplaySettings)
  return (
    <GestureHandlerRootView>
      <UiProvider language={language} themeSetting={theme}>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </UiProvider>
    </GestureHandlerRootView>
  )
}

// Continues the native launch screen until the stored theme is known.
const styles = StyleSheet.create({ launchScreen: { flex: 1, backgroundColor: LIGHT_COLORS.header } })
