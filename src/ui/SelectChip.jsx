import { useState } from 'react'

import { BottomSheet } from './BottomSheet.jsx'
import { Chip } from './Chip.jsx'
import { RadioList } from './RadioList.jsx'
import { ScrollContent } from './ScrollContent.jsx'

/** A chip that shows the chosen one of `options` (`{ value, label }`) and opens the others in a sheet. */
export function SelectChip({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false)
  const valueLabel = options.find((option) => option.value === value)?.label ?? label

  function selectValue(nextValue) {
    setIsOpen(false)
    onChange(nextValue)
  }

  return (
    <>
      <Chip
        label={valueLabel}
        aria-label={`${label}: ${valueLabel}`}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={label} onDismiss={() => setIsOpen(false)}>
          <ScrollContent isPadded={false}>
            <RadioList label={label} options={options} value={value} onChange={selectValue} />
          </ScrollContent>
        </BottomSheet>
      )}
    </>
  )
}
