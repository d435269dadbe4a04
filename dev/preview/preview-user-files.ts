import type { UserFiles } from '@/services/user-files.service'

export const previewUserFiles: UserFiles = {
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }))
    link.download = name
    link.click()
  },
}
