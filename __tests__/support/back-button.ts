import { act } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

const handlers = new Set<() => boolean | null | undefined>()

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
  handlers.add(handler)
  return { remove: () => handlers.delete(handler) }
})

/** Calls the handlers as Android does: newest first, until one returns true. */
export function pressHardwareBack() {
  act(() => void [...handlers].reverse().some((handler) => handler()))
}
