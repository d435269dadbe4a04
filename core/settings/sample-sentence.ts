import type { Dictionary } from '../dictionary/format'
import { segmentText } from '../dictionary/segment-text'
import type { WordAnnotation } from '../protocol/host-messages'
import { annotateText } from '../reader/annotate-text'
import type { Settings } from './settings-schema'

/** Its words span the levels and the tones, and differ between the scripts. */
const SAMPLE_SENTENCE = '城市的夜市又热闹起来了'

export type SampleWord = WordAnnotation & { displayText: string }

/** Every word of the sample sentence, as a page would show it. */
export function annotateSample(
  dictionary: Dictionary,
  settings: Settings,
): SampleWord[] {
  const annotations = annotateText(dictionary, SAMPLE_SENTENCE, {
    settings,
    knownEntryIds: new Set(),
  })
  return segmentText(dictionary, SAMPLE_SENTENCE).map(
    ({ startOffset, endOffset }) => ({
      startOffset,
      endOffset,
      displayText: SAMPLE_SENTENCE.slice(startOffset, endOffset),
      ...annotations.find((word) => word.startOffset === startOffset),
    }),
  )
}
