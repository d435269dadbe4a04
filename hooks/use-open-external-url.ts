import { useTranslation } from 'react-i18next'

import { showToast } from '@/utils/toast.helpers'

import { usePlatformServices } from './use-platform-services'

/** Returns a function that opens a URL in another app, or says that none can. */
export function useOpenExternalUrl(): (url: string) => void {
  const { t } = useTranslation()
  const { openExternalUrl } = usePlatformServices()
  return (url) => {
    openExternalUrl(url).catch(() =>
      showToast({ kind: 'error', message: t('browser.externalLink.noApp') }),
    )
  }
}
