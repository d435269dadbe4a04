type NestedTable = { [key: string]: string | NestedTable }

function listEntries(table: NestedTable, prefix: string): [string, string][] {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  )
}

/** Keys each string by its dotted path, such as `popup.save`. */
export function flattenTable(table: NestedTable): Record<string, string> {
  return Object.fromEntries(listEntries(table, ''))
}
