import type { Browser } from '@playwright/test'

export const VIEWPORT = { width: 390, height: 844 }

export type Point = { x: number; y: number }

/** The browser operations that both Playwright and WebDriver can perform. */
export type PageDriver = {
  navigate: (url: string) => Promise<void>
  /** Runs statements in the page, whatever its Content Security Policy. */
  runScript: (source: string) => Promise<unknown>
  tap: (point: Point) => Promise<void>
  drag: (start: Point, end: Point) => Promise<void>
  longPress: (point: Point, durationMs: number) => Promise<void>
  scrollWheel: (point: Point, distance: number) => Promise<void>
  typeText: (text: string) => Promise<void>
  takeScreenshot: () => Promise<Buffer>
  close: () => Promise<void>
}

export async function createChromiumDriver(
  browser: Browser,
  viewport = VIEWPORT,
): Promise<PageDriver> {
  const page = await browser.newPage({ viewport, hasTouch: true })
  const { mouse } = page
  return {
    navigate: async (url) => void (await page.goto(url)),
    runScript: (source) => page.evaluate(`(() => {${source}})()`),
    tap: ({ x, y }) => page.touchscreen.tap(x, y),
    async drag(start, end) {
      await mouse.move(start.x, start.y)
      await mouse.down()
      await mouse.move(end.x, end.y, { steps: 2 })
      await mouse.up()
    },
    longPress: ({ x, y }, delay) => mouse.click(x, y, { delay }),
    async scrollWheel({ x, y }, distance) {
      await mouse.move(x, y)
      await mouse.wheel(0, distance)
    },
    typeText: (text) => page.keyboard.type(text),
    takeScreenshot: () => page.screenshot(),
    close: () => page.close(),
  }
}
