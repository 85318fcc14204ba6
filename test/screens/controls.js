import { screen, userEvent } from '@testing-library/react-native'

export const findButton = (name) => screen.findByRole('button', { name })

/** Waits for the control with `role` and the accessible `name`, and presses it. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }))
}

export const pressButton = (name) => pressControl('button', name)
