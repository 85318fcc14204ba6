import { useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context'

import { App } from '../../src/App.jsx'

// The heights of the status bar and home bar that public/phone.css draws over the app.
const SAFE_AREA_INSETS = { top: 32, right: 0, bottom: 20, left: 0 }

export function PreviewRoot(appProps) {
  const { width, height } = useWindowDimensions()
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height])
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
        <App {...appProps} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  )
}
