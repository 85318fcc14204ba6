export const geocodeQso = () => () => {}
export const geocodeStationProfile = () => () => {}
