import { Converter } from 'opencc-js/t2cn'

import type { EngineProfile } from './engine-profile.js'

const convertFromTraditional = Converter({ from: 't', to: 'cn' })
const convertFromTaiwan = Converter({ from: 'tw', to: 'cn' })

function prepareInputs(segmentTexts: string[]): string[] {
  // Kokoro misreads Traditional text. The Taiwan tables also map 著 to 着,
  // which is wrong in Simplified text (显著), so that text stays as it is.
  const isTraditional = segmentTexts.some(
    (text) => convertFromTraditional(text) !== text,
  )
  return (
    segmentTexts
      .map((text) => (isTraditional ? convertFromTaiwan(text) : text))
      // Kokoro executes tags in square brackets, such as [pause:5s].
      .map((text) => text.replaceAll('[', '(').replaceAll(']', ')'))
  )
}

export function createKokoroProfile(options: { voice: string }): EngineProfile {
  return {
    // Kokoro silently drops what follows about 100 hanzi without punctuation.
    segmentation: { unit: 'clause', maxSyllableCount: 50 },
    bodyFields: {
      model: 'kokoro',
      voice: options.voice,
      lang_code: 'z',
      stream: false,
    },
    prepareInputs,
  }
}
