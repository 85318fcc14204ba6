import { useCallback, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { useSnackbar } from '../../ui/index.js'

export function getWriteErrorKey(error) {
  return error.code === 'storageFull' ? 'common.storageFullError' : 'common.writeError'
}

/**
 * Returns `[runWrite, { errorMessage }]` for a mutation `endpoint`. `runWrite(argument)` resolves to
 * `{ isSaved, data }`, and ignores a call while another is running, so a double tap writes once.
 * A failure shows in the snackbar, unless the caller shows `errorMessage` and passes `hasInlineError`.
 */
export function useWrite(endpoint, { hasInlineError = false } = {}) {
  const { t } = useTranslation()
  const showSnackbar = useSnackbar()
  const [startMutation, { error }] = endpoint.useMutation()
  const isRunningRef = useRef(false)

  const runWrite = useCallback(
    async (argument) => {
      if (isRunningRef.current) return { isSaved: false }
      isRunningRef.current = true
      const result = await startMutation(argument)
      isRunningRef.current = false
      if (result.error && !hasInlineError) showSnackbar({ message: t(getWriteErrorKey(result.error)) })
      return { isSaved: !result.error, data: result.data }
    },
    [startMutation, hasInlineError, showSnackbar, t]
  )

  return [runWrite, { errorMessage: error ? t(getWriteErrorKey(error)) : null }]
}
