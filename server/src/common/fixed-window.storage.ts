import type { ThrottlerStorage } from '@nestjs/throttler'

type HitRecord = Awaited<ReturnType<ThrottlerStorage['increment']>>

/**
 * Keeps one counter per client and route. The throttler's own storage copies
 * a list of all recent hits on each request, which is slow at the thousands
 * of hits that an export makes.
 */
export class FixedWindowStorage implements ThrottlerStorage {
  /** All windows have one length, so insertion order is expiry order. */
  private readonly windows = new Map<
    string,
    { hitCount: number; expiresAtMs: number }
  >()

  increment(key: string, ttlMs: number, limit: number): Promise<HitRecord> {
    const nowMs = Date.now()
    this.deleteExpiredWindows(nowMs)
    const window = this.windows.get(key) ?? {
      hitCount: 0,
      expiresAtMs: nowMs + ttlMs,
    }
    window.hitCount += 1
    this.windows.set(key, window)

    const remainingSeconds = Math.ceil((window.expiresAtMs - nowMs) / 1000)
    return Promise.resolve({
      totalHits: window.hitCount,
      timeToExpire: remainingSeconds,
      isBlocked: window.hitCount > limit,
      timeToBlockExpire: remainingSeconds,
    })
  }

  private deleteExpiredWindows(nowMs: number): void {
    for (const [key, window] of this.windows) {
      if (window.expiresAtMs > nowMs) return
      this.windows.delete(key)
    }
  }
}
