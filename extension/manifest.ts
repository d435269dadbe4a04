import { APP_NAME } from '@/constants/app'
import { version } from '@/package.json'

import { FILE_NAMES } from './file-names'

export type BrowserName = 'safari' | 'chromium'

const WEB_PAGES = ['http://*/*', 'https://*/*']

const BACKGROUNDS = {
  // Safari on iOS can kill a service worker and never restart it.
  safari: { scripts: [FILE_NAMES.backgroundScript], persistent: false },
  chromium: { service_worker: FILE_NAMES.backgroundScript },
}

export function createManifest(browserName: BrowserName): object {
  return {
    manifest_version: 3,
    name: APP_NAME,
    version,
    description: '__MSG_description__',
    default_locale: 'en',
    icons: { 512: FILE_NAMES.icon },
    action: {
      default_popup: FILE_NAMES.panelPage,
      default_icon: FILE_NAMES.icon,
    },
    background: BACKGROUNDS[browserName],
    content_scripts: [
      {
        js: [FILE_NAMES.contentScript],
        matches: WEB_PAGES,
        run_at: 'document_end',
        all_frames: true,
        match_about_blank: true,
        match_origin_as_fallback: true,
      },
    ],
    permissions: ['nativeMessaging', 'scripting', 'storage'],
    host_permissions: WEB_PAGES,
    web_accessible_resources: [
      {
        resources: [FILE_NAMES.regularFont, FILE_NAMES.semiboldFont],
        matches: WEB_PAGES,
      },
    ],
  }
}
