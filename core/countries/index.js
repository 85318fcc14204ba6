export const getBaseCallsign = (callsign) => callsign.split('/').sort((a, b) => b.length - a.length)[0]
export const resolveCountry = () => null
export const getCountryLabel = (countryName) => countryName
export const getCallArea = () => null
export const isJapaneseCallsign = (callsign) => /^(J[A-S]|[78][J-N])/.test(getBaseCallsign(callsign))
export const isPortableCallsign = (callsign) => callsign.includes('/')
