import { describe, expect, it } from 'vitest'

import { createSilence, encodeWav } from './pcm.js'

describe('encodeWav', () => {
  it('writes the header of 24 kHz mono 16-bit audio', () => {
    const wav = encodeWav(createSilence(1000))

    expect(wav.toString('hex', 0, 44)).toBe(
      [
        '52494646a4bb000057415645', // RIFF, 48,036 bytes, WAVE
        '666d74201000000001000100', // fmt, 16 bytes, PCM, 1 channel
        'c05d000080bb000002001000', // 24 kHz, 48,000 B/s, 2-byte frames, 16 bits
        '6461746180bb0000', // data, 48,000 bytes
      ].join(''),
    )
  })
})
