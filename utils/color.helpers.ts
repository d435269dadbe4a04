/** `color` is `#RRGGBB`, and `alpha` is from 0 to 1. */
export function applyAlpha(color: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255)
  return color + alphaByte.toString(16).padStart(2, '0')
}
