import { HOUR_MS } from '@yamabiko/core'

/** Runs `runTask` when `app` starts and then hourly. Every server process does so: the task must be idempotent. */
export function scheduleHourlyTask(app, taskName, runTask) {
  let timer
  let lastRun
  function startRun() {
    lastRun = runTask().catch((error) => app.log.error({ err: error, taskName }, 'Scheduled task failed'))
  }

  app.addHook('onReady', async () => {
    startRun()
    timer = setInterval(startRun, HOUR_MS)
  })
  app.addHook('onClose', async () => {
    clearInterval(timer)
    await lastRun
  })
}
