import { normalizeText } from '../../text.js'
import { getHeaderName } from '../csv/getHeaderName.js'

const MAX_HEADER_LENGTH = 60
const NOTE_PATTERN = /[([（［].*[)\]）］]/
const THEIR_FIELD_PATTERN = /^(callsign|name|their)/
const MY_OWNER_NAMES = ['my', 'mine', 'me', '自局', '自分', '当局', '自']
const OWNER_NAMES = [...MY_OWNER_NAMES, 'his', 'their', 'theirs', '相手', '相手局']

// The names are in the form of `getHeaderName`. Each field also matches its own name.
// As in HAMLOG, "his" report is the one sent and "my" report is the one received.
// A bare "latitude" is left to the user, because it is the user's own in HAM Support and the other station's elsewhere.
const HEADER_NAMES_BY_FIELD = {
  callsign: `call hiscall hiscallsign theircall theircallsign dxcall othercall othercallsign station stationworked callworked
    worked コールサイン コール 相手局 相手局コールサイン 相手コールサイン 相手局コール 相手コール 交信相手 交信局 呼出符号 相手局呼出符号
    呼び出し符号 相手呼出符号 交信相手局`,
  portable: 'ポータブル 移動エリア',
  date: `qsodate datetime dateandtime qsodatetime qsoat timestamp dateon startdate qsobegin
    日付 年月日 月日 交信日 交信日付 交信年月日 運用日 日時 交信日時 開始日時 交信開始日時 運用年月日 qso日 qso日付 qso日時 日付け`,
  time: `timeon timeoff qsotime starttime timestart qsostart start utc jst gmt
    時刻 時間 時分 交信時刻 交信時間 開始時刻 開始時間 開始 交信開始 交信開始時刻 交信開始時間 運用時刻 qso時刻`,
  timeZone: 'tz タイムゾーン',
  frequencyMhz: 'frequency freq qrg mhz khz 周波数 運用周波数',
  band: 'バンド 周波数帯',
  mode: 'モード 電波型式 電波形式 電波の型式 型式 運用モード',
  submode: 'サブモード',
  rstSent: `sentrst rsts rsttx txrst srst rstout sent snt reportsent sentreport his hisrst hisrs rsthis
    送信rst rst送信 rst送 送rst 送ったrst 相手rst 相手局rst 送信レポート 送信rs 相手rs 相手局rs rs送`,
  rstRcvd: `rstreceived receivedrst rcvdrst rstrecv rstr rstrx rxrst rrst rstin rcvd rcv received reportreceived
    reportrcvd receivedreport my myrst myrs rstmy 受信rst rst受信 rst受 受rst もらったrst 自局rst 受信レポート 受信rs 自局rs rs受`,
  name: 'nameintl hisname theirname othername opname operatorname receivedqra qra 名前 氏名 お名前 相手名 相手局名 ハンドル ハンドルネーム',
  theirQth:
    'qth qthintl hisqth otherqth receivedqth location 相手局qth 相手qth 相手局運用地 相手運用地 住所 所在地 相手局所在地',
  theirAreaCode: `areacode jccjcg jcc jcg jccg jccjcgcode code cnty
    市郡区番号 市郡番号 市郡コード 市郡区コード jccjcgコード jccjcg番号 相手局jccjcg コード`,
  theirGrid:
    'grid gridsquare gridlocator gridzone locator gl hisgrid グリッド グリッドロケーター グリッドロケータ 相手局gl',
  theirLat: 'lat 相手局緯度',
  theirLon: 'lon 相手局経度',
  myCallsign: 'mycall stationcallsign 自局 自局コールサイン 自局コール',
  myQth: 'mycity mylocation sentqth 自局qth 自局運用地 運用地 運用場所 移動地',
  myAreaCode: 'mycnty myjccjcg myjcc 自局jccjcg 自局市郡区番号',
  myGrid: 'mygridsquare mylocator mygl 自局gl 自局グリッド 自局グリッドロケーター',
  myLat: 'mylatitude 自局緯度',
  myLon: 'mylongitude 自局経度',
  myAltitudeM: 'myaltitude altitudeabovesealevel 標高 自局標高',
  weather: 'wx 天気 天候',
  radioName: 'radio rig myrig rigmodel transceiver リグ 無線機 使用リグ',
  antennaName: 'antenna ant myantenna アンテナ 空中線 使用アンテナ',
  powerW: 'power pwr txpwr txpower watts 出力 送信出力 電力 空中線電力',
  qslRoute: 'qsl qslcard card qslsentvia qslカード カード qsl経路 qsl方法 qsl交換',
  qslSent: 'qsls cardsent qsl発送 qsl送付 qsl発行 qsl送信 qsl発 qsl送 発送 発送済み 発行 カード発送 カード発行',
  qslSentDate: 'qslsdate qsl発送日 発送日',
  qslRcvd: 'qslr qslreceived cardreceived qsl受領 qsl受取 qsl受信 qsl着 qsl受 受領 受領済み カード受領',
  qslRcvdDate: 'qslrdate qslreceiveddate qsl受領日 受領日',
  remarks: `remark remarks1 remarks2 rmks1 rmks2 comment comments commentintl note notes notesintl memo otherinformation
    備考 備考1 備考2 メモ コメント 記事 摘要`
}

// These also have other meanings: "Station" can be mine, and "Sent" can be about the card.
const AMBIGUOUS_HEADER_NAMES =
  'station worked start timeoff timeend 時刻終了 時間 sent rcvd received location 住所 code コード'.split(' ')

/** The fields that a column of a generic CSV can be assigned to. A `date` column may hold the time too. */
export const CSV_COLUMN_FIELDS = Object.keys(HEADER_NAMES_BY_FIELD)

const FIELDS_BY_HEADER_NAME = new Map(
  Object.entries(HEADER_NAMES_BY_FIELD).flatMap(([field, names]) =>
    [field.toLowerCase(), ...names.split(/\s+/)].map((name) => [name, field])
  )
)

/** Tests whether `header` has lower precedence than any other header of the same field. */
export function isAmbiguousHeader(header) {
  return AMBIGUOUS_HEADER_NAMES.includes(getHeaderName(header))
}

/** `QTH (my)` is `My QTH`, and `Rig (his)` is not my radio. */
function findOwnedField(name, isMine) {
  const prefixes = isMine ? ['my', '自局'] : ['his', '相手局']
  const prefixedField = prefixes.map((prefix) => FIELDS_BY_HEADER_NAME.get(prefix + name)).find(Boolean)
  const field = FIELDS_BY_HEADER_NAME.get(name)
  return prefixedField ?? (THEIR_FIELD_PATTERN.test(field) === isMine ? null : field)
}

/** Returns the member of `CSV_COLUMN_FIELDS` that `header` names, with or without a unit, zone or owner, or null. */
export function findHeaderField(header) {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return null
  const exactField = FIELDS_BY_HEADER_NAME.get(getHeaderName(header))
  if (exactField) return exactField
  const note = NOTE_PATTERN.exec(header)?.[0] ?? ''
  const name = getHeaderName(header.replace(note, '')).replace(/^(utc|jst|local)|(utc|jst|[kmg]?hz)$/, '')
  const noteName = getHeaderName(note)
  if (!OWNER_NAMES.includes(noteName)) return FIELDS_BY_HEADER_NAME.get(name) ?? null
  return findOwnedField(name, MY_OWNER_NAMES.includes(noteName)) ?? null
}

/** Returns `UTC` or `JST` if `header` names a time zone, and otherwise null. */
export function findHeaderTimeZone(header) {
  const text = normalizeText(header)
  if (/UTC|GMT|世界時|\(Z\)/i.test(text)) return 'UTC'
  return /JST|日本時間|local/i.test(text) ? 'JST' : null
}
