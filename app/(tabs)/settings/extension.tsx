import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import { SetupSteps } from '@/components/extension-setup/setup-steps'
import { MessageState } from '@/components/ui/message-state'
import { BackHeader, Screen, ScreenScrollView } from '@/components/ui/screen'
import { leaveScreen } from '@/utils/navigation.helpers'

export default function ExtensionSetupScreen(): ReactElement {
  const { t } = useTranslation()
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
              onPress: () => router.navigate('/'),
            }}
          />
        ) : (
          <SetupSteps />
        )}
      </ScreenScrollView>
    </Screen>
  )
}
