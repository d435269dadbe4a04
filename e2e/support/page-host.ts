import { findMatches } from '@/core'
import type { HostMessage } from '@/core/protocol/host-messages'
import { createMessageFilter } from '@/core/protocol/message-filter'
import type { LookupMessage, PageMessage } from '@/core/protocol/page-messages'
import { annotateText } from '@/core/reader/annotate-text'
import { DEFAULT_SETTINGS } from '@/core/settings/settings-schema'
import { readBuiltDictionary } from '@/scripts/dictionary/dictionary-file'

const dictionary = readBuiltDictionary()

export type MessageOfType<Type> = Extract<PageMessage, { type: Type }>

function findLookupRange(lookup: LookupMessage) {
  const { startOffset, endOffset } =
    lookup.gesture === 'tap'
      ? findMatches(dictionary, lookup.text, lookup.startOffset)[0]
      : lookup
  return { startOffset, endOffset }
}

/** A minimal host with the real dictionary and the real message filter. */
export class TestHost {
  settings = DEFAULT_SETTINGS
  repliesToAnnotate = true
  readonly rejectedMessages: string[] = []
  private readonly messages: PageMessage[] = []
  private readonly filterMessage = createMessageFilter()

  getMessages<Type extends PageMessage['type']>(type: Type) {
    return this.messages.filter(
      (message): message is MessageOfType<Type> => message.type === type,
    )
  }

  handleMessage(json: string): HostMessage | null {
    const message = this.filterMessage(json)
    if (!message) {
      this.rejectedMessages.push(json)
      return null
    }
    this.messages.push(message)
    return this.createReply(message)
  }

  createAnnotations({
    requestId,
    texts,
  }: MessageOfType<'annotate'>): HostMessage {
    const options = {
      settings: this.settings,
      knownEntryIds: new Set<number>(),
    }
    const words = texts.map((text) => annotateText(dictionary, text, options))
    return { type: 'annotations', requestId, words }
  }

  private createReply(message: PageMessage): HostMessage | null {
    if (message.type === 'lookup') {
      const range = findLookupRange(message)
      return { type: 'highlightLookup', requestId: message.requestId, range }
    }
    if (message.type === 'annotate' && this.repliesToAnnotate) {
      return this.createAnnotations(message)
    }
    return null
  }
}
