import { createContext, useCallback, useContext, useMemo, useState } from 'react'

const ShowSnackbarContext = createContext(null)
export const SnackbarStateContext = createContext(null)

/** Holds the app's one snackbar. `SnackbarHost` draws it. */
export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null)
  const [height, setHeight] = useState(0)
  const showSnackbar = useCallback(
    (content) => setSnackbar((previous) => content && { ...content, key: (previous?.key ?? 0) + 1 }),
    []
  )
  const state = useMemo(() => ({ snackbar, height, setHeight }), [snackbar, height])
  return (
    <ShowSnackbarContext value={showSnackbar}>
      <SnackbarStateContext value={state}>{children}</SnackbarStateContext>
    </ShowSnackbarContext>
  )
}

/** Returns `showSnackbar({ message, action: { label, onPress } })`. `action` is optional; null hides the snackbar. */
export function useSnackbar() {
  return useContext(ShowSnackbarContext)
}

export function useSnackbarHeight() {
  const { snackbar, height } = useContext(SnackbarStateContext)
  return snackbar ? height : 0
}
