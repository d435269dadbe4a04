// Both engines return 24 kHz, mono, signed 16-bit little-endian samples.
export const SAMPLE_RATE = 24_000
export const BYTES_PER_SAMPLE = 2
export const BYTES_PER_MILLISECOND = (SAMPLE_RATE * BYTES_PER_SAMPLE) / 1000

const WAV_HEADER_BYTES = 44
const WAV_FORMAT_CHUNK_BYTES = 16
const WAV_FORMAT_PCM = 1
const CHANNEL_COUNT = 1

/** Rounds down, so that the result is always inside the audio. */
export function getDurationMs(byteCount: number): number {
  return Math.floor(byteCount / BYTES_PER_MILLISECOND)
}

export function createSilence(durationMs: number): Buffer {
  return Buffer.alloc(Math.round(durationMs) * BYTES_PER_MILLISECOND)
}

export function encodeWav(pcm: Buffer): Buffer {
  const header = Buffer.alloc(WAV_HEADER_BYTES)
  header.write('RIFF', 0)
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + pcm.length, 4)
  header.write('WAVEfmt ', 8)
  header.writeUInt32LE(WAV_FORMAT_CHUNK_BYTES, 16)
  header.writeUInt16LE(WAV_FORMAT_PCM, 20)
  header.writeUInt16LE(CHANNEL_COUNT, 22)
  header.writeUInt32LE(SAMPLE_RATE, 24)
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28)
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32)
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34)
  header.write('data', 36)
  header.writeUInt32LE(pcm.length, 40)
  return Buffer.concat([header, pcm])
}
