import { Icon } from '../../ui/index.js'

export function CheckboxIcon({ isChecked }) {
  if (isChecked) return <Icon name="checkbox-marked" color="primary" />
  return <Icon name="checkbox-blank-outline" />
}
