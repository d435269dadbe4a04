import type { ButtonHTMLAttributes, VNode } from 'preact'
import { useState } from 'preact/hooks'

type Props = ButtonHTMLAttributes<HTMLButtonElement> & {
  onPress: () => void | Promise<unknown>
}

/**
 * A write to the app's storage can take seconds, so the button is busy and
 * ignores taps until the promise that `onPress` returns has settled.
 */
export function Button({ onPress, ...buttonProps }: Props): VNode {
  const [isBusy, setIsBusy] = useState(false)

  function handleClick(): void {
    if (isBusy) return
    const pendingResult = onPress()
    if (!pendingResult) return
    setIsBusy(true)
    void pendingResult.finally(() => setIsBusy(false))
  }

  return (
    <button
      type='button'
      aria-busy={isBusy}
      onClick={handleClick}
      {...buttonProps}
    />
  )
}
