const WEB_SCHEME_PATTERN = /^https?:\/\//i
const SCHEME_AND_HOST_PATTERN = /^(https?:\/\/)?([^/?#]*)/i
const DOMAIN_PATTERN = /^(?:[^\s.:@]+\.)+(?:[a-z]{2,}|xn--[a-z\d-]+)(?::\d+)?$/i
const LOCAL_HOST_PATTERN = /^(?:localhost|\d{1,3}(?:\.\d{1,3}){3})(?::\d+)?$/i

/** Full-width ASCII, except the brackets and commas of Chinese page titles. */
const FULL_WIDTH_PATTERN = /(?![（），！])[\uff01-\uff5e]/g

function parseUrl(url: string): URL | null {
  try {
    return new URL(url)
  } catch {
    return null
  }
}

export function isWebUrl(url: string): boolean {
  return WEB_SCHEME_PATTERN.test(url)
}

/** Undoes what a Chinese keyboard does to an address. */
function foldFullWidthForms(input: string): string {
  return input
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replace(/[。｡]/g, '.')
}

/** Returns the URL that address bar input means, or null if it is no address. */
export function parseAddress(input: string): string | null {
  const trimmed = input.trim()
  // A complete ASCII scheme and host mean that the path is as its site wrote it.
  const isPasted = /^https?:\/\/[\w.:-]+\//i.test(trimmed)
  const address = isPasted ? trimmed : foldFullWidthForms(trimmed)
  const [, scheme, host] = SCHEME_AND_HOST_PATTERN.exec(address) ?? []

  if (scheme) return parseUrl(address)?.href ?? null
  if (LOCAL_HOST_PATTERN.test(host)) {
    return parseUrl(`http://${address}`)?.href ?? null
  }
  return DOMAIN_PATTERN.test(host)
    ? (parseUrl(`https://${address}`)?.href ?? null)
    : null
}

/** The host without `www.`, as the address bar and lists show it. */
export function formatHost(url: string): string {
  return parseUrl(url)?.host.replace(/^www\./, '') ?? url
}

export function isSameOrigin(leftUrl: string, rightUrl: string): boolean {
  const origin = isWebUrl(leftUrl) ? parseUrl(leftUrl)?.origin : undefined
  return origin !== undefined && origin === parseUrl(rightUrl)?.origin
}

export function removeFragment(url: string): string {
  return url.split('#')[0]
}

/** Whether the URLs differ at most in their fragments. */
export function isSameDocument(leftUrl: string, rightUrl: string): boolean {
  return removeFragment(leftUrl) === removeFragment(rightUrl)
}
