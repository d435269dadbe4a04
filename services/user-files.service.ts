import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

export type TextFile = { name: string; mimeType: string; text: string }

type PickedFile = { byteCount: number; readText: () => Promise<string> }

/** Files that the learner sends to other apps or picks from them. All are UTF-8. */
export type UserFiles = {
  shareFile: (file: TextFile) => Promise<void>
  /** Resolves to null if the learner cancels. */
  pickFile: () => Promise<PickedFile | null>
}

export const deviceUserFiles: UserFiles = {
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name)
    file.create({ overwrite: true })
    file.write(text)
    await shareAsync(file.uri, { mimeType })
  },

  async pickFile() {
    // No MIME filter: Android's providers give JSON files several types.
    const { result: file } = await File.pickFileAsync()
    return file && { byteCount: file.size, readText: () => file.text() }
  },
}
