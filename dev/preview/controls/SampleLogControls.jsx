import { useState } from 'react'

import { seedStore } from '../../sampleLog/seedStore.js'

const SAMPLE_QSO_COUNTS = [200, 2000, 20_000, 200_000]

const formatCount = (count) => count.toLocaleString('en')

export function SampleLogControls({ store }) {
  const [sampleQsoCount, setSampleQsoCount] = useState(SAMPLE_QSO_COUNTS[0])
  const [{ isLoading, message }, setStatus] = useState({ isLoading: false, message: null })

  function showProgress(qsoCount) {
    setStatus({ isLoading: true, message: `Writing ${formatCount(qsoCount)} of ${formatCount(sampleQsoCount)}…` })
  }

  async function loadSampleLog() {
    showProgress(0)
    try {
      await seedStore(store, { sampleQsoCount, onProgress: showProgress })
      setStatus({ isLoading: false, message: `Loaded ${formatCount(sampleQsoCount)} invented contacts.` })
    } catch (error) {
      setStatus({ isLoading: false, message: `Nothing was loaded: ${error.message}` })
    }
  }

  return (
    <fieldset disabled={isLoading}>
      <legend>Sample log</legend>
      <select
        aria-label="Size of the sample log"
        value={sampleQsoCount}
        onChange={(event) => setSampleQsoCount(Number(event.target.value))}
      >
        {SAMPLE_QSO_COUNTS.map((qsoCount) => (
          <option key={qsoCount} value={qsoCount}>
            {formatCount(qsoCount)} contacts
          </option>
        ))}
      </select>
      <button onClick={loadSampleLog}>Load sample log</button>
      {message && <p role="status">{message}</p>}
    </fieldset>
  )
}
