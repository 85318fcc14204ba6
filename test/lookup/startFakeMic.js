import { createHtmlResponse, createJsonResponse, RESPONSES_BY_FAULT, startFakeServer } from './startFakeServer.js'

const LIST_PATH = '/musen/list'
const MASK = '＊＊＊＊＊'
const PAGE_SIZES_BY_CODE = { 1: 100, 2: 500 }

const PARAMETER_RULES = [
  { name: 'ST', pattern: /^1$/, errorCode: 'EQ00001' },
  { name: 'OF', pattern: /^2$/, errorCode: 'EQ00002' },
  { name: 'DA', pattern: /^[01]$/, errorCode: 'EQ00003' },
  { name: 'SC', pattern: /^[1-9]\d*$/, errorCode: 'EQ00005' },
  { name: 'DC', pattern: /^[12]$/, errorCode: 'EQ00006' },
  { name: 'OW', pattern: /^AT$/, errorCode: 'EQ00008' },
  { name: 'MA', pattern: /^[A-Za-z\d]{1,12}$/, errorCode: 'EQ00031' }
]

/** Returns one element of MIC's `musen` array. */
export function formatMicRecord({ callsign, name, location, radioSpec, isMobile, expiry }, index = 0) {
  const licenseDate = `${Number(expiry.slice(0, 4)) - 5}${expiry.slice(4)}`
  return {
    listInfo: {
      no: String(index + 1),
      name: name ? `${name}（${callsign}） 法人番号1234567890123` : `${MASK}（${callsign}）`,
      radioStationPurpose: 'アマチュア業務用',
      tdfkCd: location,
      licenseDate
    },
    detailInfo: {
      name: name ?? MASK,
      address: MASK,
      licenseNumber: MASK,
      identificationSignals: callsign.padEnd(12),
      radioStationCategory: 'アマチュア局',
      radioEuipmentLocation: location,
      movementArea: isMobile ? '陸上、海上及び上空' : '移動しない',
      licenseDate,
      validTerms: `${expiry}まで`,
      radioSpec1: radioSpec,
      note: ''
    }
  }
}

function searchLicenses(stations, parameters) {
  const records = stations
    .filter(({ callsign }) => callsign.includes(parameters.MA))
    .flatMap(({ callsign, licenses }) => licenses.map((license) => ({ callsign, ...license })))
    .map(formatMicRecord)
  const offset = Number(parameters.SC) - 1
  const page = records
    .slice(offset, offset + PAGE_SIZES_BY_CODE[parameters.DC])
    .map((record) => (parameters.DA === '1' ? record : { listInfo: record.listInfo }))
  return {
    ...(page.length > 0 && { musen: page }),
    musenInformation: { totalCount: String(records.length), lastUpdateDate: new Date().toISOString().slice(0, 10) }
  }
}

/** Starts a server that speaks MIC's station search API for `stations`, which it reads on every request. */
export function startFakeMic(stations) {
  return startFakeServer(LIST_PATH, ({ url, headers }) => {
    if (url.pathname !== LIST_PATH) return createHtmlResponse(404, '<h1>Not Found</h1>')
    // The portal refuses the default User-Agent values of HTTP libraries.
    if (!headers['user-agent']?.startsWith('Mozilla/5.0')) return RESPONSES_BY_FAULT.forbidden

    const parameters = Object.fromEntries(url.searchParams)
    const errors = PARAMETER_RULES.filter(({ name, pattern }) => !pattern.test(parameters[name] ?? '')).map(
      ({ name, errorCode }) => ({ errCd: errorCode, errMsg: `${name}の値が正しくありません。` })
    )
    if (errors.length > 0) {
      return createJsonResponse(400, { errs: { errPost: 'ERR', errCount: String(errors.length) }, err: errors })
    }

    const fault = stations.find(({ callsign }) => callsign === parameters.MA)?.micFault
    return fault ? RESPONSES_BY_FAULT[fault] : createJsonResponse(200, searchLicenses(stations, parameters))
  })
}
