import {
  type DictionaryFiles,
  getBundledDictionaryAsset,
} from '@/services/dictionary-files.service'

export const previewDictionaryFiles: DictionaryFiles = {
  async readBundled() {
    const response = await fetch(getBundledDictionaryAsset().uri)
    return new Uint8Array(await response.arrayBuffer())
  },
}
