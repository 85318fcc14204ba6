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

const getLaunchOptions = () => ({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS })

export function launchChromium() {
  return chromium.launch(getLaunchOptions())
}

/** Launches a Chromium that keeps its storage on disk in `profileDirectory`, and returns its only context. */
export function launchPersistentChromium(profileDirectory, contextOptions) {
  return chromium.launchPersistentContext(profileDirectory, { ...getLaunchOptions(), ...contextOptions })
}

/** Sends SIGKILL to every process of `browser`, which Playwright starts as the leader of a process group. */
export async function killChromium(browser) {
  const session = await browser.newBrowserCDPSession()
  const { processInfo } = await session.send('SystemInfo.getProcessInfo')
  const disconnection = new Promise((resolve) => browser.once('disconnected', resolve))
  process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL')
  await disconnection
}
