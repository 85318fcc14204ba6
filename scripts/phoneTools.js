import { execFileSync } from 'node:child_process'

import { PROJECT_DIRECTORY, resolveProjectPath } from '../dev/projectFiles.js'

const HERMES_DIRECTORY_BY_HOST = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }

/** Returns the standard output of the React Native CLI's `command`. `options` maps each flag name to its value. */
export function runReactNative(command, options = {}) {
  const cliPath = resolveProjectPath('node_modules/react-native/cli.js')
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)])
  return execFileSync(process.execPath, [cliPath, command, ...flags], { cwd: PROJECT_DIRECTORY, encoding: 'utf8' })
}

/** Returns the path of this host's `binaryName` under `packageDirectory` in node_modules. */
export function getHermesBinary(packageDirectory, binaryName) {
  return resolveProjectPath('node_modules', packageDirectory, HERMES_DIRECTORY_BY_HOST[process.platform], binaryName)
}
