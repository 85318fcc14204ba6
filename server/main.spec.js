import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'

import { startTestServer } from '../test/server/startTestServer.js'
import { waitUntil } from '../test/timing/waitUntil.js'

const MAIN_PATH = fileURLToPath(new URL('main.js', import.meta.url))
const LISTENING_PATTERN = /listening at (http:[^"]+)/

let testServer
let child
let output

beforeAll(async () => {
  testServer = await startTestServer()
})
afterEach(() => child.kill('SIGKILL'))
afterAll(() => testServer.close())

/** Runs the production entry point against the test server's database and stand-ins. Resolves to its exit code. */
async function runMain(overrides) {
  const environments = Object.values(testServer.standIns).map((standIn) => standIn.environment)
  const env = Object.assign({ PORT: '0', DATABASE_URL: testServer.databaseUrl }, ...environments, overrides)
  const { PGPORT, PGPASSWORD } = process.env
  child = spawn(process.execPath, [MAIN_PATH], { env: { PGPORT, PGPASSWORD, ...env } })
  output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk))
  const [exitCode] = await once(child, 'close')
  return exitCode
}

describe('the production server', () => {
  test('refuses to start and lists every faulty setting', async () => {
    expect(await runMain({ DATABASE_URL: '', PORT: 'http', JARL_LOOKUP_ENABLED: '' })).toBe(1)
    expect(output.match(/^ {2}\w+/gm)).toEqual(['  DATABASE_URL', '  PORT', '  JARL_LOOKUP_ENABLED'])
  })

  test('finishes a request in progress on SIGTERM, then exits', async () => {
    const { mic } = testServer.standIns.lookup
    const pendingExitCode = runMain()
    await waitUntil(() => LISTENING_PATTERN.test(output))
    const resumeResponses = mic.pauseResponses()
    const pendingResponse = fetch(`${output.match(LISTENING_PATTERN)[1]}/lookup/JA1ABC`)
    await waitUntil(() => mic.requests.length > 0)

    child.kill('SIGTERM')
    await waitUntil(() => output.includes('Shutting down'))
    resumeResponses()

    expect((await (await pendingResponse).json()).address).toBe('東京都千代田区')
    expect(await pendingExitCode).toBe(0)
  })
})
