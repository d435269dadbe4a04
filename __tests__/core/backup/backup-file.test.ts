import {
  BackupTooLargeError,
  createBackupText,
  parseBackupText,
  readBackupFile,
} from '@/core/backup/backup-file'
import { AUTO_SAVED_FOLDER } from '@/core/saved-words/folders'

import backupJson from '../../fixtures/schema-version-1/backup.json'
import {
  createSeededStorage,
  PREMIUM_RECORDS,
} from '../../support/memory-storage'

const backupText = JSON.stringify(backupJson, null, 2)
const [savedWord] = Object.values(backupJson.sections.words)

function replaceSections(sections) {
  return JSON.stringify({
    ...backupJson,
    sections: { ...backupJson.sections, ...sections },
  })
}

describe('createBackupText', () => {
  it('never includes the entitlement', async () => {
    const text = await createBackupText(createSeededStorage(PREMIUM_RECORDS))

    expect(text).not.toMatch(/entitlement|premium|OK1/)
  })

  it('refuses a backup of over 50 MB in UTF-8', async () => {
    const storage = createSeededStorage({
      [`savedWord:${savedWord.entryId}`]: {
        ...savedWord,
        contextSentence: '学'.repeat(17 * 1024 * 1024),
      },
    })

    await expect(createBackupText(storage)).rejects.toThrow(BackupTooLargeError)
  })

  it('writes a restorable file from a store with unreadable records', async () => {
    const storage = createSeededStorage({
      'savedWord:1': { entryId: 1 },
      'setting:targetLevel': 99,
    })

    expect(parseBackupText(await createBackupText(storage)).ok).toBe(true)
  })
})

describe('parseBackupText', () => {
  it('accepts timestamps with a UTC offset', () => {
    expect(parseBackupText(backupText.replaceAll('.000Z', '+00:00')).ok).toBe(
      true,
    )
  })

  it.each([
    ['a byte order mark', `\uFEFF${backupText}`],
    ['Windows line ends', backupText.replaceAll('\n', '\r\n')],
  ])('reads a file with %s like a clean one', (_, text) => {
    expect(parseBackupText(text)).toEqual({
      ok: true,
      value: parseBackupText(backupText).value,
    })
  })

  it.each([
    [
      'a version that is text',
      'corrupt',
      JSON.stringify({ ...backupJson, schemaVersion: '1' }),
    ],
    ['an empty file', 'notBackup', ''],
    ['an Anki export', 'notBackup', '学习\txué xí\tto learn'],
    ['another app’s JSON', 'notBackup', '{"schemaVersion":1,"words":[]}'],
    [
      'half of a backup',
      'truncated',
      backupText.slice(0, backupText.length / 2),
    ],
    [
      'a newer version',
      'newerFormat',
      '{"format":"diandu-backup","schemaVersion":2}',
    ],
    [
      'a file with no sections',
      'corrupt',
      '{"format":"diandu-backup","schemaVersion":1}',
    ],
    [
      'an incomplete word',
      'corrupt',
      replaceSections({ words: { 1: { entryId: 1 } } }),
    ],
    [
      'a word under another id',
      'corrupt',
      replaceSections({ words: { 1: savedWord } }),
    ],
    [
      'a system folder',
      'corrupt',
      replaceSections({
        folders: { [AUTO_SAVED_FOLDER.id]: AUTO_SAVED_FOLDER },
      }),
    ],
    [
      'an invalid setting',
      'corrupt',
      replaceSections({ settings: { targetLevel: 99 } }),
    ],
  ])('rejects %s as %s', (_, error, text) => {
    expect(parseBackupText(text)).toEqual({ ok: false, error })
  })
})

describe('readBackupFile', () => {
  it('rejects a file over 50 MB without reading it', async () => {
    const readText = jest.fn()

    expect(
      await readBackupFile({ byteCount: 50 * 1024 * 1024 + 1, readText }),
    ).toEqual({ ok: false, error: 'tooLarge' })
    expect(readText).not.toHaveBeenCalled()
  })
})
