import { existsSync } from 'node:fs'
import path from 'node:path'

import { chromium } from 'playwright-core'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-gpu',
  // No test may reach another host.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  '--no-proxy-server'
]

function findChromium() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name))
  )
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find((candidate) => existsSync(candidate))
  if (!executablePath) throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is unset`)
  return executablePath
}

export function launchChromium() {
  return chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS })
}
