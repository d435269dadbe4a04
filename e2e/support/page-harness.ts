import { expect } from '@playwright/test'

import type { HostMessage } from '@/core/protocol/host-messages'
import { createMessageScript } from '@/core/protocol/message-script'
import type { PageMessage } from '@/core/protocol/page-messages'
import { isAnnotationOn } from '@/core/reader/annotation-settings'
import {
  DEFAULT_SETTINGS,
  type Settings,
} from '@/core/settings/settings-schema'
import { buildPageBundle } from '@/scripts/page-bundle'

import type { PageDriver } from './page-driver'
import { type MessageOfType, TestHost } from './page-host'
import type { PageProbe } from './page-probe'
import {
  BRIDGE_SCRIPT,
  type PageResponse,
  type PageServer,
  startPageServer,
} from './page-server'

export const CONTENT_SCRIPT = buildPageBundle('content-script/webview-entry.ts')
export const ARTICLE_SCRIPT = buildPageBundle('content-script/article-entry.ts')
const PROBE_SCRIPT = buildPageBundle('e2e/support/page-probe.ts')

const MARGIN_POINT = { x: 4, y: 4 }

export function pollValue<Value>(getValue: () => Value | Promise<Value>) {
  return expect.poll(getValue, { intervals: [5, 10, 20], timeout: 15_000 })
}

export function createDocument(body: string) {
  return `<!doctype html><html lang="zh"><title>城市里的夜市 - 每日新闻</title>
    <style>body { margin: 40px; font: 20px/1.5 serif }</style><body>${body}`
}

/** A page that runs the app's content script bundle, with its host. */
export class PageHarness {
  private lastRequestId = 0

  private constructor(
    readonly driver: PageDriver,
    readonly host: TestHost,
    readonly server: PageServer,
  ) {}

  static async create(driver: PageDriver) {
    const host = new TestHost()
    return new PageHarness(driver, host, await startPageServer(host))
  }

  async openResponse(response: PageResponse, contentScript = CONTENT_SCRIPT) {
    this.server.setPage(response)
    await this.driver.navigate(this.server.url)
    await this.captureMessage('ready', () =>
      this.driver.runScript(
        [BRIDGE_SCRIPT, PROBE_SCRIPT, contentScript].join(';'),
      ),
    )
  }

  async openPage(body: string, settings?: Partial<Settings>) {
    await this.openResponse({ body: createDocument(body) })
    if (settings) await this.applySettings(settings)
  }

  async sendMessage(message: HostMessage) {
    await this.driver.runScript(createMessageScript(message))
  }

  async applySettings(settings: Partial<Settings>) {
    this.host.settings = { ...DEFAULT_SETTINGS, ...settings }
    await this.sendMessage({
      type: 'configure',
      isAnnotationOn: isAnnotationOn(this.host.settings),
    })
  }

  /** Runs `callback` in the page. It cannot use variables of the test. */
  evaluate<Args extends unknown[], Result>(
    callback: (...args: Args) => Result,
    ...args: Args
  ) {
    const source = `return (${callback})(...${JSON.stringify(args)})`
    return this.driver.runScript(source) as Promise<Awaited<Result>>
  }

  probe<Name extends keyof PageProbe>(
    name: Name,
    ...args: Parameters<PageProbe[Name]>
  ) {
    const source = `return probe.${name}(...${JSON.stringify(args)})`
    return this.driver.runScript(source) as Promise<
      Awaited<ReturnType<PageProbe[Name]>>
    >
  }

  /** Performs `action`, and resolves to the next message of `type`. */
  async captureMessage<Type extends PageMessage['type']>(
    type: Type,
    action: () => Promise<unknown>,
  ): Promise<MessageOfType<Type>> {
    const index = this.host.getMessages(type).length
    await action()
    await pollValue(() => this.host.getMessages(type)[index]).toBeDefined()
    return this.host.getMessages(type)[index]
  }

  /** A point in the first character of `text`, at `widthRatio` from its left. */
  async findPoint(text: string, widthRatio = 0.5) {
    const { x, y, width, height } = await this.probe('measureCharacter', text)
    return { x: x + width * widthRatio, y: y + height / 2 }
  }

  async tapText(text: string, widthRatio?: number) {
    await this.driver.tap(await this.findPoint(text, widthRatio))
  }

  lookUp(text: string, widthRatio?: number) {
    return this.captureMessage('lookup', () => this.tapText(text, widthRatio))
  }

  /** Messages arrive in order, so all earlier ones have arrived afterwards. */
  tapMargin() {
    return this.captureMessage('dismiss', () => this.driver.tap(MARGIN_POINT))
  }

  expectHighlight(text: string, kind = 'lookup') {
    return pollValue(() => this.probe('getHighlightedText', kind)).toBe(text)
  }

  expectReadings(readings: string[]) {
    return pollValue(() => this.probe('getAttributes', 'data-reading')).toEqual(
      readings,
    )
  }

  expectText(selector: string, text: string) {
    return pollValue(() => this.probe('getText', selector)).toBe(text)
  }

  expectAnnotated(text: string) {
    return pollValue(() => this.probe('isAnnotated', text)).toBe(true)
  }

  expectOnScreen(text: string, heightRatio = 1) {
    return pollValue(() => this.probe('isOnScreen', text, heightRatio)).toBe(
      true,
    )
  }

  /** Resolves once several frames pass without a request for annotations. */
  waitUntilDrawn() {
    return pollValue(async () => {
      const requestCount = this.host.getMessages('annotate').length
      await this.probe('waitForFrames', 6)
      return this.host.getMessages('annotate').length - requestCount
    }).toBe(0)
  }

  async extractContent(options?: { mustIncludeLookup: boolean }) {
    const requestId = ++this.lastRequestId
    await this.driver.runScript(ARTICLE_SCRIPT)
    await this.sendMessage({ type: 'extractContent', requestId, ...options })
    const parts = await this.collectParts('content', requestId)
    return { ...parts[0], text: parts.map(({ text }) => text).join('') }
  }

  async requestArticle() {
    const requestId = ++this.lastRequestId
    await this.driver.runScript(ARTICLE_SCRIPT)
    await this.sendMessage({ type: 'extractArticle', requestId })
    return requestId
  }

  async extractArticle() {
    const parts = await this.collectParts(
      'article',
      await this.requestArticle(),
    )
    return { ...parts[0], html: parts.map(({ html }) => html).join('') }
  }

  private async collectParts<Type extends 'content' | 'article'>(
    type: Type,
    requestId: number,
  ) {
    const getParts = () =>
      this.host
        .getMessages<'content' | 'article'>(type)
        .filter((part) => part.requestId === requestId)
    await pollValue(() => getParts().at(-1)?.isLastPart).toBe(true)
    return getParts() as MessageOfType<Type>[]
  }
}
