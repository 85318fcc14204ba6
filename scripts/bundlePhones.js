// Runs every step of a release build that needs no Android or Apple SDK. The output goes to build/phones.
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import { join } from 'node:path'

import { PROJECT_DIRECTORY, resolveProjectPath } from '../dev/projectFiles.js'
import { findDevelopmentSources } from './findDevelopmentSources.js'
import { getHermesBinary, runReactNative } from './phoneTools.js'

const OUTPUT_DIRECTORY = resolveProjectPath('build/phones')
const HERMESC = getHermesBinary('hermes-compiler/hermesc', 'hermesc')
const PLATFORMS = ['android', 'ios']

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(runReactNative('config'))
  for (const { name, platforms } of [{ name: 'The app', platforms: project }, ...Object.values(dependencies)]) {
    const missingPlatform = PLATFORMS.find((platform) => !platforms[platform])
    if (missingPlatform) throw new Error(`${name} has no ${missingPlatform} project for autolinking`)
  }
  console.log(`Autolinking: ${Object.keys(dependencies).length} native libraries on each platform`)
}

function bundlePlatform(platform) {
  const directory = join(OUTPUT_DIRECTORY, platform)
  const [bundlePath, sourceMapPath, bytecodePath] = ['jsbundle', 'map', 'hbc'].map((extension) =>
    join(directory, `main.${extension}`)
  )
  mkdirSync(directory, { recursive: true })

  runReactNative('codegen', { platform, outputPath: join(directory, 'codegen') })
  // Gradle and Xcode pass the same flags: hermesc makes minification unnecessary.
  runReactNative('bundle', {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': join(directory, 'assets')
  })

  const developmentSources = findDevelopmentSources(JSON.parse(readFileSync(sourceMapPath, 'utf8')), PROJECT_DIRECTORY)
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}`)
  }

  execFileSync(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath])
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1)
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, nothing from dev/ or test/`)
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
checkAutolinking()
PLATFORMS.forEach(bundlePlatform)
