import type { PlatformServices } from '@/services/platform-services'

import { previewDictionaryFiles } from './preview-dictionary-files'
import { previewUserFiles } from './preview-user-files'
import { PreviewWebView } from './preview-web-view'

/** Stand-ins for the parts of a phone that a browser lacks. */
export const previewServices: Partial<PlatformServices> = {
  WebView: PreviewWebView,
  dictionaryFiles: previewDictionaryFiles,
  userFiles: previewUserFiles,
  // The preview fetches pages without cookies, so there is nothing to clear.
  clearSiteData: async () => {},
}
