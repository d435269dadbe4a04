export function appendToList<Key, Value>(
  lists: Map<Key, Value[]>,
  key: Key,
  value: Value,
): void {
  const list = lists.get(key)
  if (list) list.push(value)
  else lists.set(key, [value])
}

export function groupBy<Key, Value>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>()
  for (const value of values) appendToList(groups, getKey(value), value)
  return groups
}

type SortKey = number | boolean | string

/**
 * A stable ascending sort by the first key that differs. False precedes true,
 * and strings compare by code unit, so that the locale has no effect.
 */
export function sortByKeys<Value>(
  values: Value[],
  getKeys: (value: Value) => SortKey[],
): Value[] {
  if (values.length < 2) return [...values]
  return values
    .map((value) => ({ value, keys: getKeys(value) }))
    .sort((left, right) => {
      const index = left.keys.findIndex(
        (key, keyIndex) => key !== right.keys[keyIndex],
      )
      if (index < 0) return 0
      return left.keys[index] < right.keys[index] ? -1 : 1
    })
    .map(({ value }) => value)
}
