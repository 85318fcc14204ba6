import * as core from '@yamabiko/core'
import {
  createImportPlanner,
  createLogWriter,
  createRecordBuilder,
  EXPORT_FORMATS,
  readLog
} from '@yamabiko/core/formats'
import iconv from 'iconv-lite'

const HAMLOG_CSV = [
  '"JH3QRA/3","26/01/05","08:30J","59","57","7.085","SSB","250101","PM74","J*","髙橋","大阪市北区","①表示 ""QRP""","","0"',
  '"JA1ABC","26/01/05","01:00U","599","599","10","CW","100101","","J","山田","東京都千代田区","@JA3QRG","","0"',
  '"","26/01/05","01:05U","599","599","10","CW","","","","","","","","0"'
].join('\r\n')

const ZLOG_CSV = [
  'Date,Time,TimeZone,CallSign,RSTSent,NrSent,RSTRcvd,NrRcvd,Serial,Mode,Band,Power,Multi1,Multi2,NewMulti1,NewMulti2,Points,Operator,Memo',
  '2026/01/05,08:30:15,JST,JA1ABC,599,10M,599,11H,1,CW,7,M,11,,True,False,1,,初交信'
].join('\r\n')

const GENERIC_CSV =
  'コールサイン,日付,時刻,周波数,モード,名前\rｊａ１ａｂｃ,2026/1/5,8:30-8:35,７.０２５,CW,"山田, 太郎"\n'

const ADIF = `<ADIF_VER:5>3.1.6 <EOH>
<CALL:6>VK2QRB <QSO_DATE:8>20251231 <TIME_ON:6>235900 <FREQ:6>14.080 <MODE:4>MFSK <SUBMODE:3>FT4 <RST_SENT:3>-10
<NAME:2>太郎 <GRIDSQUARE:4>QF56 <MY_GRIDSQUARE:4>PM95 <MY_RIG:6>IC-705 <IOTA:6>OC-001 <EOR>`

const LOG_FILES = {
  'hamlog-csv': [HAMLOG_CSV, 'cp932'],
  'zlog-csv': [ZLOG_CSV, 'utf-8'],
  'generic-csv': [GENERIC_CSV, 'utf-16'],
  adif: [ADIF, 'utf-8']
}

const CALLSIGNS = ['ｊａ１ａｂｃ', 'JA1XYZ/7', 'KH6/JA1XYZ', '7K4QRC', 'JR6QUA', '8J670FUK', 'VK2QRB/MM', 'JA']
const TIMESTAMP = '2026-12-31T15:30:00.000Z'

const readLogFile = (format) => readLog(iconv.encode(...LOG_FILES[format]))

async function readAllRows() {
  const logs = await Promise.all(Object.keys(LOG_FILES).map(readLogFile))
  return logs.flatMap((log) => log.rows)
}

/** Returns the exported rows as hexadecimal, and the whole file read back. An ADIF header holds the current time. */
async function exportLog(format) {
  const { qsos, presets } = createRecordBuilder({ nowMs: Date.parse(TIMESTAMP) }).buildRecords(await readAllRows())
  const writer = createLogWriter(format, { presets })
  // Generated ids are random.
  const page = qsos.map((qso, index) => ({ ...qso, id: `00000000-0000-7000-8000-00000000000${index}` }))
  const pageBytes = writer.writePage(page)
  const bytes = Uint8Array.from([...writer.writeHeader(), ...pageBytes])
  return { hex: iconv.decode(pageBytes, 'hex'), warnings: writer.getWarnings(), log: await readLog(bytes) }
}

async function planImport() {
  const rows = await readAllRows()
  return createImportPlanner(rows).classifyRows([...rows, ...rows])
}

function describeCallsign(text) {
  const callsign = core.normalizeCallsign(text)
  const country = core.resolveCountry(callsign)
  return [
    core.validateCallsign(callsign),
    core.getBaseCallsign(callsign),
    core.getCallArea(callsign),
    core.getBureauSortKey({ callsign }),
    core.createBlacklistEntry({ callsign, reason: 'QRM' }, TIMESTAMP),
    country && core.getCountryLabel(country.name, 'ja')
  ]
}

/** Each case returns JSON-serializable results, which must be equal on Node.js and on Hermes. */
export const CORE_CASES = {
  ...Object.fromEntries(Object.keys(LOG_FILES).map((format) => [`${format} import`, () => readLogFile(format)])),
  ...Object.fromEntries(EXPORT_FORMATS.map((format) => [`${format} export`, () => exportLog(format)])),
  'duplicate detection': planImport,
  callsigns: () => CALLSIGNS.map(describeCallsign),
  municipalities: () => [
    ['東京都八王子市高尾町', '茅ケ崎市', 'Chiyoda-ku, Tokyo'].map((address) => core.findMunicipality(address)),
    ['１００２', 'はちおうじ', 'ﾖｺﾊﾏ', 'Ōsaka'].map((query) => core.searchMunicipalities(query, 5)),
    core.findNearestMunicipalities({ lat: 35.625, lon: 139.243 }, 3),
    core.findArea('250101')
  ],
  dates: () => [
    core.splitTimestamp(TIMESTAMP, 'JST'),
    core.getTimestampRange({ fromDate: '2024-02-29', toDate: '2026-12-31' }, 'JST'),
    core.getLocalDate(new Date(TIMESTAMP)),
    core.getNextReminderTime({ weekday: 0, time: '19:00' }, new Date(TIMESTAMP)),
    ['２０２７年１月９日', '1952/7/29', '20270229'].map(core.parseTypedDate),
    ['932', '24:00'].map(core.parseTypedTime)
  ]
}
