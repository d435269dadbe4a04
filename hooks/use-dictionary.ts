import { useDictionaryStore } from '@/controllers/stores/dictionary.store'
import type { Dictionary } from '@/core'

/** Screens render only after start-up has loaded the dictionary. */
export function useDictionary(): Dictionary {
  const dictionary = useDictionaryStore((state) => state.dictionary)
  if (!dictionary) throw new Error('useDictionary was called before start-up')
  return dictionary
}
