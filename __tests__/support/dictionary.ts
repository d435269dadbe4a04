import { readFileSync } from 'node:fs'

import { openDictionary } from '@/core/dictionary/open-dictionary'

/** The output of `npm run build:dictionary`. */
export const dictionaryBytes = readFileSync('assets/generated/dictionary.dict')

export const dictionary = openDictionary(dictionaryBytes)
