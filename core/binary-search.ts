/** The index of `value` in the sorted range from `start` up to `end`, or -1. */
export function findSortedIndex(
  values: ArrayLike<number>,
  value: number,
  start: number,
  end: number,
): number {
  let low = start
  let high = end
  while (low < high) {
    const middle = low + ((high - low) >>> 1)
    const candidate = values[middle]
    if (candidate < value) low = middle + 1
    else if (candidate > value) high = middle
    else return middle
  }
  return -1
}

/** The first index below `length` for which `isBefore` is false. */
export function findPartitionIndex(
  length: number,
  isBefore: (index: number) => boolean,
): number {
  let low = 0
  let high = length
  while (low < high) {
    const middle = (low + high) >>> 1
    if (isBefore(middle)) low = middle + 1
    else high = middle
  }
  return low
}

export type PrefixRange = { start: number; exactEnd: number; end: number }

/**
 * The range of sorted keys that start with `prefix`. Those before `exactEnd`
 * equal it.
 */
export function findPrefixRange(
  keyCount: number,
  getKey: (index: number) => string,
  prefix: string,
): PrefixRange {
  const upperBound = `${prefix}\uffff`
  return {
    start: findPartitionIndex(keyCount, (index) => getKey(index) < prefix),
    exactEnd: findPartitionIndex(keyCount, (index) => getKey(index) <= prefix),
    end: findPartitionIndex(keyCount, (index) => getKey(index) < upperBound),
  }
}
