import type { ColorScheme } from '@/constants/design-tokens'

import { getTextColorScheme } from '../dom/colors'
import { isVerticalText } from '../dom/text-style'
import { debounce, throttle } from '../timing'

const MAX_COLOR_TRANSITION_MS = 400

export type PartStyle = {
  colorScheme: ColorScheme
  isVertical: boolean
  allowsRuby: boolean
}

export function readPartStyle(node: Text): PartStyle {
  return {
    colorScheme: getTextColorScheme(node),
    isVertical: isVerticalText(node),
    allowsRuby: !node.parentElement?.closest('ruby'),
  }
}

/** Calls `onChange` when the page may have switched between light and dark. */
export function watchPageTheme(
  signal: AbortSignal,
  onChange: () => void,
): void {
  const reportAtOnce = throttle(onChange, MAX_COLOR_TRANSITION_MS)
  const reportAfterTransition = debounce(onChange, MAX_COLOR_TRANSITION_MS)
  const reportChange = (): void => {
    reportAtOnce()
    reportAfterTransition()
  }
  const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)')
  darkSchemeQuery.addEventListener('change', reportChange, { signal })
  const observer = new MutationObserver(reportChange)
  for (const element of document.querySelectorAll('html, body')) {
    observer.observe(element, { attributes: true })
  }
  signal.addEventListener('abort', () => observer.disconnect())
}
