import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

import { formatHamlogRow } from '../test/fixtures/logFiles.js'

const SCRIPT_PATH = fileURLToPath(new URL('convertLog.js', import.meta.url))
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'convert-log-'))

afterAll(() => rmSync(temporaryDirectory, { recursive: true }))

function convertLog(text, ...options) {
  const filePath = join(temporaryDirectory, 'log.csv')
  writeFileSync(filePath, text)
  return spawnSync(process.execPath, [SCRIPT_PATH, filePath, ...options], { encoding: 'utf8' })
}

test('prints JSON with every row and failure, without ids', () => {
  const result = JSON.parse(convertLog(formatHamlogRow().repeat(2) + formatHamlogRow({ date: '' })).stdout)
  expect(result).toEqual({
    format: 'hamlog-csv',
    encoding: 'utf-8',
    qsos: Array(2).fill(expect.objectContaining({ callsign: 'JA1QRA', band: '40m' })),
    failures: [{ line: 3, reason: 'dateMissing' }]
  })
  expect(result.qsos[0]).not.toHaveProperty('id')
})

test('converts to the format of --to', () => {
  expect(convertLog(formatHamlogRow(), '--to', 'adif').stdout).toContain('<CALL:6>JA1QRA')
})

test('a refused file gives its cause and a non-zero status', () => {
  expect(convertLog('Hello')).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('neither ADIF') })
})

test('an unknown output format gives the usage', () => {
  expect(convertLog('', '--to', 'xml')).toMatchObject({ status: 2, stderr: expect.stringContaining('Usage') })
})
