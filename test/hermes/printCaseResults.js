/* global print */
// The entry point on the Hermes command-line VM. It prints one JSON object, keyed by case name.
import { CORE_CASES } from './coreCases.js'

// On a phone, index.js installs this through react-native-get-random-values.
globalThis.crypto = { getRandomValues: (array) => array.map(() => Math.random() * 256) }

async function printCaseResults() {
  const results = {}
  for (const [name, runCase] of Object.entries(CORE_CASES)) {
    try {
      results[name] = await runCase()
    } catch (error) {
      results[name] = error.stack
    }
  }
  print(JSON.stringify(results))
}

printCaseResults()
