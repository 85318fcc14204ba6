import { useState } from 'react'

import { CheckInView } from './CheckInView.jsx'
import { SegmentView } from './SegmentView.jsx'

export function QslScreen({ route }) {
  // Each press of the reminder resets the tab to To send.
  return <QslTab key={route.params?.reminderPressedAt} />
}

function QslTab() {
  const [segment, setSegment] = useState('queued')
  const [isCheckingIn, setIsCheckingIn] = useState(false)

  if (isCheckingIn) return <CheckInView onClose={() => setIsCheckingIn(false)} />
  return <SegmentView segment={segment} onSegmentChange={setSegment} onCheckIn={() => setIsCheckingIn(true)} />
}
