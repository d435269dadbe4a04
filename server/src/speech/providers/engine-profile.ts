import type { SegmentationOptions } from '../timing/segments.js'
import type { TimeSpan } from '../timing/voiced-spans.js'

/** How one engine differs from the OpenAI speech API. */
export interface EngineProfile {
  /** Each segment is one call to the engine. */
  segmentation: Required<SegmentationOptions>
  /** Sent beside `input`, `speed` and `response_format`. */
  bodyFields: Record<string, string | boolean>
  /** Maps the segments of one request to their `input` values. */
  prepareInputs?(segmentTexts: string[]): string[]
  isTruncated?(headers: Headers): boolean
  readTokenSpans?(headers: Headers, speed: number): TimeSpan[] | undefined
}
