import { Asset } from 'expo-asset'
import { File } from 'expo-file-system'

import bundledDictionary from '@/assets/generated/dictionary.dict'

export type DictionaryFiles = {
  readBundled: () => Promise<Uint8Array>
}

export function getBundledDictionaryAsset(): Asset {
  return Asset.fromModule(bundledDictionary)
}

export const deviceDictionaryFiles: DictionaryFiles = {
  async readBundled() {
    // An Android release build must copy the asset out of its package first.
    const { localUri, uri } = await getBundledDictionaryAsset().downloadAsync()
    return new File(localUri ?? uri).bytes()
  },
}
