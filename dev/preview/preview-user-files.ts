import type { UserFiles } from '@/services/user-files.service'

export const previewUserFiles: UserFiles = {
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }))
    link.download = name
    link.click()
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input')
      input.type = 'file'
      input.oncancel = () => resolve(null)
      input.onchange = () => {
        const file = input.files?.item(0) ?? null
        resolve(file && { byteCount: file.size, readText: () => file.text() })
      }
      input.click()
    }),
}
