import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

export type TextFile = { name: string; mimeType: string; text: string }

/** Files that the learner sends to other apps or picks from them. */
export type UserFiles = {
  shareFile: (file: TextFile) => Promise<void>
}

export const deviceUserFiles: UserFiles = {
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name)
    file.write(text)
    await shareAsync(file.uri, { mimeType })
  },
}
