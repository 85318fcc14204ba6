export const createMapView = () => null
