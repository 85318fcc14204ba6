import { createRoot } from 'react-dom/client'

import { getStoreDatabase, seedStore } from '../sampleLog/seedStore.js'
import { STAND_IN_CONFIG } from '../standIns/config.js'
import { DevControls } from './controls/DevControls.jsx'
import { createPreviewServices } from './createPreviewServices.js'
import { PreviewRoot } from './PreviewRoot.jsx'

const LOCK_MESSAGE_DELAY_MS = 1000

/** Resolves once no other tab has the database. The lock is held until this page closes. */
function acquireDatabaseLock() {
  const timer = setTimeout(() => {
    document.getElementById('message').textContent = 'The preview is open in another tab. Close it to continue here.'
  }, LOCK_MESSAGE_DELAY_MS)
  return new Promise((resolve) => {
    navigator.locks.request('database', () => {
      clearTimeout(timer)
      resolve()
      return new Promise(() => {})
    })
  })
}

/** The controls stand beside the phone in frame.html. Without that frame, a button in the status bar opens them. */
function createControlsRoot() {
  document.getElementById('controls-button').hidden = window.frameElement !== null
  const hostDocument = window.frameElement?.ownerDocument ?? document
  const container = hostDocument.createElement('div')
  container.id = 'controls'
  hostDocument.getElementById('controls').replaceWith(container)
  return createRoot(container)
}

async function startPreview({ config: configOverrides, deviceState, hasControls = true }) {
  const [configResponse] = await Promise.all([fetch('/config.json'), acquireDatabaseLock()])
  const config = { ...STAND_IN_CONFIG, ...(await configResponse.json()), ...configOverrides }
  const services = createPreviewServices(config, deviceState)
  const controlsRoot = hasControls ? createControlsRoot() : null

  function exposeStore(store) {
    window.preview = {
      services,
      store,
      seedStore: (seed) => seedStore(store, seed),
      queryDatabase: (sql, parameters) => getStoreDatabase(store).query(sql, parameters)
    }
    controlsRoot?.render(<DevControls services={services} store={store} />)
  }

  exposeStore(null)
  createRoot(document.getElementById('root')).render(<PreviewRoot services={services} onStoreOpen={exposeStore} />)
}

// Browser tests set `previewOptions` before the page loads, and reach the app through `window.preview`.
startPreview(window.previewOptions ?? {})
