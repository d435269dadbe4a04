import {
  alignByteLength,
  DICTIONARY_FORMAT_VERSION,
  DICTIONARY_MAGIC,
  type DictionaryTables,
  HEADER_BYTE_LENGTH,
  HEADER_FIELD_COUNT,
  HEADER_FIELDS,
  type Section,
  SECTIONS,
} from '@/core/dictionary/format'

export function serializeDictionary(
  tables: DictionaryTables,
  version: number,
): Uint8Array {
  const tablesByName: Record<string, Record<string, Section>> = tables
  const sections = SECTIONS.map(
    ({ tableName, sectionName }) => tablesByName[tableName][sectionName],
  )
  const sizeBytes = sections.reduce(
    (total, section) => total + alignByteLength(section.byteLength),
    HEADER_BYTE_LENGTH,
  )
  const bytes = new Uint8Array(sizeBytes)
  const header = new Uint32Array(bytes.buffer, 0, HEADER_FIELD_COUNT)
  header[HEADER_FIELDS.magic] = DICTIONARY_MAGIC
  header[HEADER_FIELDS.formatVersion] = DICTIONARY_FORMAT_VERSION
  header[HEADER_FIELDS.version] = version
  header[HEADER_FIELDS.sizeBytes] = sizeBytes

  let outputOffset = HEADER_BYTE_LENGTH
  sections.forEach(({ buffer, byteOffset, byteLength }, index) => {
    header[HEADER_FIELDS.firstSectionLength + index] = byteLength
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), outputOffset)
    outputOffset += alignByteLength(byteLength)
  })
  return bytes
}
