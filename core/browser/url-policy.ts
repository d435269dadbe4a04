import { isWebUrl } from './address'

/**
 * `web` loads in the browser, `phone` and `email` open another app after a
 * question, `blank` is an empty frame, and `blocked` never loads.
 */
type UrlKind = 'web' | 'phone' | 'email' | 'blank' | 'blocked'

export type ExternalLink = { kind: 'phone' | 'email'; url: string }

export function classifyUrl(url: string): UrlKind {
  if (isWebUrl(url)) return 'web'
  if (/^tel:/i.test(url)) return 'phone'
  if (/^mailto:/i.test(url)) return 'email'
  return /^about:(?:blank|srcdoc)$/.test(url) ? 'blank' : 'blocked'
}

/** The number or address of a `tel:` or `mailto:` URL. */
export function getRecipient(url: string): string {
  const [recipient] = url.slice(url.indexOf(':') + 1).split('?')
  return recipient.replaceAll('%20', ' ')
}
