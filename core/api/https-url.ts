/** Pages may use cleartext, so only this check keeps the API on HTTPS. */
export function requireHttpsUrl(url: string | undefined): string {
  if (!url?.startsWith('https://')) {
    throw new Error(
      `Invalid EXPO_PUBLIC_API_URL: expected an https:// URL, received ${url}`,
    )
  }
  return url
}
