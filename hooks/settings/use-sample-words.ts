import {
  annotateSample,
  type SampleWord,
} from '@/core/settings/sample-sentence'
import type { Settings } from '@/core/settings/settings-schema'

import { useDictionary } from '../use-dictionary'
import { useSettings } from '../use-settings'

/** The sample sentence under the learner's settings and `overrides`. */
export function useSampleWords(overrides?: Partial<Settings>): SampleWord[] {
  const dictionary = useDictionary()
  const settings = useSettings()
  return annotateSample(dictionary, { ...settings, ...overrides })
}
