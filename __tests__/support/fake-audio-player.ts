import type { ClipOptions } from '@/core/speech/speech-host'

/** Plays on Jest's clock. The URL's `durationMs` parameter is its length. */
export class FakeClip {
  readonly durationMs: number
  readonly text: string
  private elapsedMs = 0
  private startTime: number | null = null
  private endTimer?: ReturnType<typeof setTimeout>

  constructor(
    audioUrl: string,
    private readonly options: ClipOptions,
  ) {
    const { searchParams } = new URL(audioUrl)
    this.durationMs = Number(searchParams.get('durationMs'))
    this.text = searchParams.get('text') ?? ''
    options.signal.addEventListener('abort', () => this.pause())
  }

  get isPlaying() {
    return this.startTime !== null
  }

  get isReleased() {
    return this.options.signal.aborted
  }

  getPositionMs() {
    return this.elapsedMs + (Date.now() - (this.startTime ?? Date.now()))
  }

  play() {
    if (this.isReleased) throw new Error('play was called on a released clip')
    if (this.isPlaying) throw new Error('play was called on a playing clip')
    this.startTime = Date.now()
    const remainingMs = this.durationMs - this.elapsedMs
    this.endTimer = setTimeout(() => this.emitEvent('ended'), remainingMs)
  }

  pause() {
    clearTimeout(this.endTimer)
    this.elapsedMs = this.getPositionMs()
    this.startTime = null
  }

  emitEvent(event: Parameters<ClipOptions['onEvent']>[0]) {
    this.pause()
    this.options.onEvent(event)
  }
}

export function createFakeAudioPlayer() {
  const clips: FakeClip[] = []
  return {
    clips,
    listPlayingClips: () => clips.filter((clip) => clip.isPlaying),
    listLoadedClips: () => clips.filter((clip) => !clip.isReleased),
    loadClip: jest.fn(async (audioUrl: string, options: ClipOptions) => {
      const clip = new FakeClip(audioUrl, options)
      clips.push(clip)
      return clip
    }),
  }
}
