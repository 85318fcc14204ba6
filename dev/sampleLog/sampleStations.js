import { listMunicipalities } from '@yamabiko/core'

const JAPANESE_PREFIXES = ['JA', 'JA', 'JH', 'JH', 'JR', 'JE', 'JF', 'JG', 'JI', 'JJ', 'JK', 'JL', 'JM', 'JO', 'JP']
const FAMILY_NAMES = '佐藤 鈴木 高橋 田中 伊藤 渡辺 山本 中村 小林 加藤 吉田 山田 佐々木 松本 井上 長谷川'.split(' ')
const GIVEN_NAMES = '誠 浩 健一 隆 修 和夫 洋子 恵子 大輔 直樹 美咲 翔太'.split(' ')

// The call area of each JARL prefecture number, from 01 (Hokkaido) to 47 (Okinawa).
const CALL_AREAS = '87777770011111111222233333399944444555566666666'

const DX_STATION_SHARE = 0.2

// Prefix, QTH, grid and operator names.
const DX_LOCATIONS = [
  ['W6', 'San Diego, CA', 'DM12', 'Bob Linda Jim'],
  ['K7', 'Seattle, WA', 'CN87', 'Dave Susan Mike'],
  ['N4', 'Atlanta, GA', 'EM73', 'Bill Karen Tom'],
  ['KH6', 'Honolulu, HI', 'BL11', 'Kimo Lani'],
  ['VE7', 'Vancouver', 'CN89', 'Doug Anne'],
  ['VK2', 'Sydney', 'QF56', 'Ian Peter Kate'],
  ['ZL1', 'Auckland', 'RF73', 'Graham Ruth'],
  ['HL5', 'Busan', 'PM45', 'Kim Park Lee'],
  ['BV2', 'Taipei', 'PL05', 'Chen Lin'],
  ['BG4', 'Shanghai', 'PM01', 'Wang Li'],
  ['DU1', 'Manila', 'PK04', 'Jose Maria'],
  ['YB1', 'Bandung', 'OI33', 'Budi Agus'],
  ['HS0', 'Bangkok', 'OK03', 'Somchai Nok'],
  ['DL1', 'München', 'JN58', 'Jürgen Klaus Heike'],
  ['F5', 'Lyon', 'JN25', 'René Hélène'],
  ['G4', 'Bristol', 'IO81', 'John Clive'],
  ['OH2', 'Helsinki', 'KP20', 'Pekka Jari'],
  ['IK2', 'Milano', 'JN45', 'Marco Giulia'],
  ['PY2', 'São Paulo', 'GG66', 'João Paulo'],
  ['LU5', 'Buenos Aires', 'GF05', 'Carlos Ana'],
  ['ZS6', 'Pretoria', 'KG44', 'Pieter Johan']
]

function createDxStation(random) {
  const [prefix, theirQth, theirGrid, names] = random.pickItem(DX_LOCATIONS)
  return {
    callsign: prefix + random.getLetters(random.getInteger(2, 3)),
    name: random.pickItem(names.split(' ')),
    theirQth,
    theirGrid
  }
}

function createJapaneseStation(random) {
  const { address, areaCode } = random.pickItem(listMunicipalities())
  const callArea = CALL_AREAS[Number(areaCode.slice(0, 2)) - 1]
  const isPortable = random.getBoolean(0.15)
  const homeCallArea = isPortable ? random.getInteger(0, 9) : callArea
  const baseCallsign = random.pickItem(JAPANESE_PREFIXES) + homeCallArea + random.getLetters(3)
  const familyName = random.pickItem(FAMILY_NAMES)
  return {
    callsign: isPortable ? `${baseCallsign}/${callArea}` : baseCallsign,
    name: random.getBoolean(0.4) ? `${familyName} ${random.pickItem(GIVEN_NAMES)}` : familyName,
    theirQth: address,
    theirAreaCode: areaCode
  }
}

/** Returns the Qso fields that describe an invented station. */
export function createSampleStation(random) {
  const station = random.getBoolean(DX_STATION_SHARE) ? createDxStation(random) : createJapaneseStation(random)
  return { ...station, qslRoute: random.pickItem(['bureau', 'bureau', 'bureau', 'bureau', 'direct', 'none', 'none']) }
}
