import { useEffect, useRef, useState } from 'react'
import { useDispatch } from 'react-redux'

import { fetchAddress, fetchWeather, getPositionFields, locateDevice } from '../../../store/geo/locationActions.js'

/**
 * Returns `fillFields`, which passes the position, the address and the weather to `onFill` as each arrives, and its
 * progress: `isLocating`, `failure`, `position`, and `addressStatus` and `weatherStatus` (`loading`,
 * `filled`, `failed`).
 */
export function useLocationFill({ qth, onFill }) {
  const dispatch = useDispatch()
  const [progress, setProgress] = useState({})
  const formRef = useRef(null)
  useEffect(() => {
    formRef.current = { qth, onFill }
  })

  const updateProgress = (changes) => setProgress((previous) => ({ ...previous, ...changes }))

  function fillAddress(position, { address, areaCode }) {
    const { myLat, myLon } = getPositionFields(position)
    formRef.current.onFill({ myQth: address, myAreaCode: areaCode, myLat, myLon })
  }

  async function loadAddress(position, replaceableQths) {
    const place = await dispatch(fetchAddress(position))
    // Text that the user has typed since the position fix stays.
    if (place?.address && replaceableQths.includes(formRef.current.qth)) fillAddress(position, place)
    updateProgress({ addressStatus: place?.address ? 'filled' : 'failed', hasAreaCode: Boolean(place?.areaCode) })
  }

  async function loadWeather(position) {
    const weather = await dispatch(fetchWeather(position))
    if (weather?.text) formRef.current.onFill({ weather: weather.text })
    updateProgress({ weatherStatus: weather?.text ? 'filled' : 'failed' })
  }

  async function fillFields() {
    setProgress({ isLocating: true })
    const { position, failure } = await dispatch(locateDevice())
    if (!position) {
      setProgress({ failure })
      return
    }
    const fields = getPositionFields(position)
    const replaceableQths = [formRef.current.qth, fields.myQth]
    formRef.current.onFill(fields)
    setProgress({ position, addressStatus: 'loading', weatherStatus: 'loading' })
    await Promise.all([loadAddress(position, replaceableQths), loadWeather(position)])
  }

  return { ...progress, fillFields, fillMunicipality: (municipality) => fillAddress(progress.position, municipality) }
}
