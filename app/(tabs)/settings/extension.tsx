import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import { SetupSteps } from '@/components/extension-setup/setup-steps'
import { BackHeader } from '@/components/ui/headers'
import { MessageState } from '@/components/ui/message-state'
import { Screen, ScreenScrollView } from '@/components/ui/screen'
import { useBrowserTab } from '@/hooks/browser/use-browser-tab'
import { leaveScreen } from '@/utils/navigation.helpers'

export default function ExtensionSetupScreen(): ReactElement {
  const { t } = useTranslation()
  const browserTab = useBrowserTab()
  return (
    <Screen hasTabBar>
      <BackHeader title={t('extensionSetup.title')} onBack={leaveScreen} />
      <ScreenScrollView>
        {Platform.OS === 'android' ? (
          <MessageState
            icon='compass-outline'
            title={t('extensionSetup.android.title')}
            message={t('extensionSetup.android.message')}
            action={{
              label: t('extensionSetup.android.action'),
              onPress: browserTab.showTab,
            }}
          />
        ) : (
          <SetupSteps />
        )}
      </ScreenScrollView>
    </Screen>
  )
}
