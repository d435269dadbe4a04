import type {
  HighlightKind,
  HostMessage,
  TextRange,
} from '../protocol/host-messages'

/** Each setter moves a highlight to `range`. Null removes it. */
type PageHighlights = {
  createLookupSetter: (requestId: number) => (range: TextRange | null) => void
  createContentSetter: (
    requestId: number,
  ) => (kind: HighlightKind, range: TextRange | null) => void
}

/**
 * A page has one highlight of each kind, which the popup and Prestudy share.
 * Only the setter that last moved a highlight can remove it.
 */
export function createPageHighlights(
  sendMessage: (message: HostMessage) => void,
): PageHighlights {
  const ownersByKind = new Map<HighlightKind, symbol>()

  function clearHighlight(kind: HighlightKind, owner: symbol): void {
    if (ownersByKind.get(kind) !== owner) return
    sendMessage({ type: 'clearHighlight', kind })
  }

  return {
    createLookupSetter(requestId) {
      const owner = Symbol()
      return (range) => {
        if (!range) return clearHighlight('lookup', owner)
        ownersByKind.set('lookup', owner)
        sendMessage({ type: 'highlightLookup', requestId, range })
      }
    },
    createContentSetter(requestId) {
      const owner = Symbol()
      return (kind, range) => {
        if (!range) return clearHighlight(kind, owner)
        ownersByKind.set(kind, owner)
        sendMessage({ type: 'highlightContent', requestId, kind, range })
      }
    },
  }
}
