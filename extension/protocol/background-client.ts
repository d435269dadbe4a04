import type {
  BackgroundApi,
  BackgroundReply,
  MethodName,
} from './background-api'

/** A repeat of one of these could apply its write twice. */
const NON_IDEMPOTENT_METHODS: MethodName[] = ['recordLookup', 'createFolder']

type Request = { method: MethodName; args: unknown[]; tabId?: number }

/**
 * Resolves to undefined when the background script was unloaded during the
 * call: Chromium rejects then, and Safari resolves with no reply.
 */
function sendRequest(request: Request): Promise<BackgroundReply | undefined> {
  return chrome.runtime.sendMessage(request).catch(() => undefined)
}

async function callMethod(request: Request): Promise<unknown> {
  let reply = await sendRequest(request)
  if (!NON_IDEMPOTENT_METHODS.includes(request.method)) {
    reply ??= await sendRequest(request)
  }
  // The popup expects null, not a rejection, for an unreachable translation.
  if (!reply && request.method === 'translateWord') return null
  if (!reply) throw new Error(`No reply to background method ${request.method}`)
  if ('errorMessage' in reply) throw new Error(reply.errorMessage)
  return reply.value
}

/** The panel belongs to no tab, so it names the one that it acts on. */
export function createBackgroundClient(tabId?: number): BackgroundApi {
  return new Proxy({} as BackgroundApi, {
    get:
      (_, method: MethodName) =>
      (...args: unknown[]) =>
        callMethod({ method, args, tabId }),
  })
}
