import {
  BYTES_PER_SAMPLE,
  createSilence,
  SAMPLE_RATE,
} from '../../src/speech/audio/pcm.js'

const FREQUENCY_HZ = 220

/** A sine wave whose RMS level is `levelDbfs`. */
export function createTone(durationMs: number, levelDbfs = -20) {
  const pcm = createSilence(durationMs)
  const amplitude = 32_768 * 10 ** (levelDbfs / 20) * Math.SQRT2
  for (let index = 0; index < pcm.length / BYTES_PER_SAMPLE; index++) {
    const phase = (2 * Math.PI * FREQUENCY_HZ * index) / SAMPLE_RATE
    pcm.writeInt16LE(
      Math.round(amplitude * Math.sin(phase)),
      index * BYTES_PER_SAMPLE,
    )
  }
  return pcm
}

/** Alternates a noise floor and a tone, starting with the noise floor. */
export function createToneSequence(...durationsMs: number[]) {
  return Buffer.concat(
    durationsMs.map((durationMs, index) =>
      createTone(durationMs, index % 2 === 0 ? -60 : -20),
    ),
  )
}
