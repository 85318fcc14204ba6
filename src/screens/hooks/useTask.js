import { useEffect, useRef, useState } from 'react'
import { useDispatch } from 'react-redux'

/**
 * Runs one long store task at a time. `runTask(name, createThunk, argument)` resolves to `{ result }`, `{ error }` or
 * `{ isCancelled }`, and to `{}` while another task runs, so a double tap starts one task.
 * `progress` is `{ name, fraction }` or null. Leaving the screen cancels the task.
 */
export function useTask() {
  const dispatch = useDispatch()
  const [progress, setProgress] = useState(null)
  const controllerRef = useRef(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  /**
   * With `isProgressDeferred`, progress appears only once the task reports some, so that the screen does
   * not flicker.
   */
  async function runTask(name, createThunk, argument, { isProgressDeferred = false } = {}) {
    if (controllerRef.current) return {}
    controllerRef.current = new AbortController()
    const { signal } = controllerRef.current
    const onProgress = (fraction) => setProgress({ name, fraction })
    if (!isProgressDeferred) onProgress(0)
    try {
      return { result: await dispatch(createThunk(argument, { signal, onProgress })) }
    } catch (error) {
      return signal.aborted ? { isCancelled: true } : { error }
    } finally {
      controllerRef.current = null
      setProgress(null)
    }
  }

  return { progress, runTask, cancelTask: () => controllerRef.current?.abort() }
}
