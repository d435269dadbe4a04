import type { ColorScheme } from '@/constants/design-tokens'

import { getTextColorScheme } from '../dom/colors'
import { isVerticalText } from '../dom/text-style'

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
  const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)')
  darkSchemeQuery.addEventListener('change', onChange, { signal })
  const observer = new MutationObserver(onChange)
  for (const element of document.querySelectorAll('html, body')) {
    observer.observe(element, { attributes: true })
  }
  signal.addEventListener('abort', () => observer.disconnect())
}
