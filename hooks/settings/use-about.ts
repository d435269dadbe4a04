import Constants from 'expo-constants'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/utils/toast.helpers'

import { usePlatformServices } from '../use-platform-services'

type About = { appVersion: string; openLink: (url: string) => void }

export function useAbout(): About {
  const { t } = useTranslation()
  const { openExternalUrl } = usePlatformServices()
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    openLink(url) {
      openExternalUrl(url).catch(() =>
        showToast({ kind: 'error', message: t('browser.externalLink.noApp') }),
      )
    },
  }
}
