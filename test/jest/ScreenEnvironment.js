import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js'
import initializeSqlite from '@sqlite.org/sqlite-wasm'

export default class ScreenEnvironment extends ReactNativeEnvironment {
  #timers = []

  async setup() {
    await super.setup()
    // sqlite-wasm is an ES module, which the preset's CommonJS runtime cannot load.
    this.global.sqlite3 = await initializeSqlite()
    this.global.setTimeout = (...timerArguments) => {
      const timer = setTimeout(...timerArguments)
      this.#timers.push(timer)
      return timer
    }
  }

  /** A store has no `close`, as a phone just ends the process. Its timers must not fire after the last test. */
  handleTestEvent({ name }) {
    if (name === 'run_finish') this.#timers.forEach(clearTimeout)
  }
}
