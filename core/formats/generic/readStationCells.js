import { readAreaCode } from '../values/areaCodes.js'
import { parseAltitudeM, parsePowerW, removeThousandsPoints, restoreInteger } from '../values/numbers.js'

/**
 * Returns the input of `buildQso` for the reports and the two stations, which a generic CSV and our backup hold
 * alike. `parseLatAndLon` is `parsePosition` or `parseKnownPosition`.
 */
export function readStationCells(texts, parseLatAndLon) {
  const theirPosition = parseLatAndLon(texts.theirLat, texts.theirLon)
  const myPosition = parseLatAndLon(texts.myLat, texts.myLon)
  return {
    rstSent: restoreInteger(texts.rstSent),
    rstRcvd: restoreInteger(texts.rstRcvd),
    name: texts.name,
    theirQth: texts.theirQth,
    theirAreaCode: readAreaCode(texts.theirAreaCode, texts.theirQth),
    theirGrid: texts.theirGrid,
    theirLat: theirPosition?.lat,
    theirLon: theirPosition?.lon,
    myCallsign: texts.myCallsign,
    myQth: texts.myQth,
    myAreaCode: readAreaCode(texts.myAreaCode, texts.myQth),
    myGrid: texts.myGrid,
    myLat: myPosition?.lat,
    myLon: myPosition?.lon,
    myAltitudeM: parseAltitudeM(removeThousandsPoints(texts.myAltitudeM, texts.frequencyMhz)),
    weather: texts.weather,
    powerW: parsePowerW(removeThousandsPoints(texts.powerW, texts.frequencyMhz))
  }
}
