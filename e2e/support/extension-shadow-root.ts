import { type CDPSession, expect, type Page } from '@playwright/test'

type DomNode = {
  backendNodeId: number
  shadowRootType?: string
  children?: DomNode[]
  shadowRoots?: DomNode[]
}

function findClosedRoots(node: DomNode): DomNode[] {
  if (node.shadowRootType === 'closed') return [node]
  return [...(node.shadowRoots ?? []), ...(node.children ?? [])].flatMap(
    findClosedRoots,
  )
}

async function waitForClosedRoot(session: CDPSession) {
  let roots: DomNode[] = []
  await expect(async () => {
    const { root } = await session.send('DOM.getDocument', {
      depth: -1,
      pierce: true,
    })
    roots = findClosedRoots(root)
    expect(roots).toHaveLength(1)
  }).toPass({ intervals: [25], timeout: 15_000 })
  return roots[0]
}

/**
 * Waits for the extension's closed shadow root, then lets locators and axe see
 * into it: the debugger gives its host a `shadowRoot` property in each world.
 */
export async function exposeShadowRoot(page: Page) {
  const session = await page.context().newCDPSession(page)
  const { backendNodeId } = await waitForClosedRoot(session)
  const { frameTree } = await session.send('Page.getFrameTree')

  const contextIds: number[] = []
  session.on('Runtime.executionContextCreated', ({ context }) => {
    if (context.auxData?.frameId === frameTree.frame.id)
      contextIds.push(context.id)
  })
  await session.send('Runtime.enable')

  for (const executionContextId of contextIds) {
    const { object } = await session.send('DOM.resolveNode', {
      backendNodeId,
      executionContextId,
    })
    await session.send('Runtime.callFunctionOn', {
      objectId: object.objectId,
      functionDeclaration: `function () {
        Object.defineProperty(this.host, 'shadowRoot', { value: this })
      }`,
    })
  }
  await session.detach()
}
