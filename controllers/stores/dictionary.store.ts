import { create } from 'zustand'

import type { Dictionary } from '@/core'

export const useDictionaryStore = create<{ dictionary: Dictionary | null }>(
  () => ({ dictionary: null }),
)

export const dictionaryActions = {
  setDictionary(dictionary: Dictionary): void {
    useDictionaryStore.setState({ dictionary })
  },
}
