import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'

import { dictionary, dictionaryBytes } from '@/__tests__/support/dictionary'
import { DICTIONARY_FORMAT_VERSION, getWords, openDictionary } from '@/core'
import { HEADER_BYTE_LENGTH, HEADER_FIELDS } from '@/core/dictionary/format'

function copyWithHeader(editHeader) {
  const bytes = new Uint8Array(dictionaryBytes)
  editHeader(new Uint32Array(bytes.buffer))
  return bytes
}

describe('openDictionary', () => {
  it('opens bytes that are not aligned in their buffer', () => {
    const bytes = new Uint8Array(dictionaryBytes.length + 3).subarray(3)
    bytes.set(dictionaryBytes)

    expect(getWords(openDictionary(bytes), '学习')).toEqual(
      getWords(dictionary, '学习'),
    )
  })

  it('rejects an empty file', () => {
    expect(() => openDictionary(new Uint8Array())).toThrow(
      'Invalid dictionary header',
    )
  })

  it('rejects a file of another kind', () => {
    const bytes = Buffer.from('<html>Not found</html>'.repeat(100))

    expect(() => openDictionary(bytes)).toThrow('Invalid dictionary magic')
  })

  it('rejects a truncated file', () => {
    expect(() => openDictionary(dictionaryBytes.subarray(0, -1))).toThrow(
      'Invalid dictionary sizeBytes',
    )
  })

  it('rejects a newer format version', () => {
    const bytes = copyWithHeader(
      (header) => header[HEADER_FIELDS.formatVersion]++,
    )

    expect(() => openDictionary(bytes)).toThrow(
      'Unsupported dictionary formatVersion',
    )
  })

  it('rejects a section that runs past the end', () => {
    const bytes = copyWithHeader((header) => {
      header[HEADER_FIELDS.firstSectionLength] += 8
    })

    expect(() => openDictionary(bytes)).toThrow('total section length')
  })

  it('rejects sections whose lengths disagree', () => {
    const bytes = copyWithHeader((header) => {
      header[HEADER_FIELDS.firstSectionLength] += 8
      header[HEADER_FIELDS.firstSectionLength + 1] -= 8
    })

    expect(() => openDictionary(bytes)).toThrow('Invalid dictionary headwords')
  })

  it('rejects a valid header with a blank body', () => {
    const bytes = new Uint8Array(dictionaryBytes).fill(0, HEADER_BYTE_LENGTH)

    expect(() => openDictionary(bytes)).toThrow('Invalid dictionary')
  })
})

describe('the built file', () => {
  it('matches its manifest', () => {
    const manifest = JSON.parse(
      readFileSync('assets/generated/dictionary.json', 'utf8'),
    )

    expect(manifest).toEqual({
      version: dictionary.version,
      formatVersion: DICTIONARY_FORMAT_VERSION,
      sizeBytes: dictionaryBytes.length,
      sha256: createHash('sha256').update(dictionaryBytes).digest('hex'),
    })
  })

  it('is at most 24 MB', () => {
    expect(dictionaryBytes.length).toBeLessThanOrEqual(24_000_000)
  })
})
