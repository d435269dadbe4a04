import { useLayoutEffect, useState } from 'preact/hooks'

import type { Screen } from './screen-layout'

function measureScreen(): Screen {
  const {
    offsetLeft: left = 0,
    offsetTop: top = 0,
    width = innerWidth,
    height = innerHeight,
    scale = 1,
  } = visualViewport ?? {}
  return { left, top, width: width * scale, height: height * scale, scale }
}

/** Follows zoom and the keyboard, and scrolling so that a card follows its word. */
export function useScreen(): Screen {
  const [screen, setScreen] = useState(measureScreen)
  useLayoutEffect(() => {
    const controller = new AbortController()
    const options = { capture: true, signal: controller.signal }
    const updateScreen = (): void => setScreen(measureScreen())
    visualViewport?.addEventListener('resize', updateScreen, options)
    visualViewport?.addEventListener('scroll', updateScreen, options)
    document.addEventListener('scroll', updateScreen, options)
    return () => controller.abort()
  }, [])
  return screen
}
