import { dictionaryBytes } from './dictionary'

export function createFakeDictionaryFiles() {
  return { readBundled: async () => dictionaryBytes }
}
