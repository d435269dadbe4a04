import Constants from 'expo-constants'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CreditSection } from '@/components/settings/credit-section'
import { InfoRow } from '@/components/settings/info-row'
import { BackHeader } from '@/components/ui/headers'
import { Logo } from '@/components/ui/logo'
import { Screen, ScreenScrollView } from '@/components/ui/screen'
import { Section } from '@/components/ui/section'
import { Text } from '@/components/ui/text'
import { APP_NAME } from '@/constants/app'
import {
  DATA_CREDITS,
  DICTIONARY_LICENSE_ADDRESS,
  FONT_CREDITS,
} from '@/constants/credits'
import { useOpenExternalUrl } from '@/hooks/use-open-external-url'
import { leaveScreen } from '@/utils/navigation.helpers'

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation()
  const openLink = useOpenExternalUrl()

  return (
    <Screen hasTabBar>
      <BackHeader title={t('about.title')} onBack={leaveScreen} />
      <ScreenScrollView>
        <View className='items-center gap-0.5 pb-1'>
          <Logo size={72} />
          <Text size='heading' font='bold' className='mt-2'>
            {APP_NAME}
          </Text>
          <Text size='secondary' className='text-center'>
            {t('about.tagline')}
          </Text>
          <Text selectable size='secondary' color='muted'>
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
        <CreditSection
          title={t('about.dataTitle')}
          footnote={t('about.dataFootnote', {
            url: DICTIONARY_LICENSE_ADDRESS,
          })}
          credits={DATA_CREDITS}
          onOpenLink={openLink}
        />
        <Section title={t('about.models.title')}>
          <InfoRow
            icon='school-outline'
            title={t('about.models.levels.title')}
            message={t('about.models.levels.message')}
          />
          <InfoRow
            icon='sparkles-outline'
            title={t('about.models.texts.title')}
            message={t('about.models.texts.message')}
          />
        </Section>
        <CreditSection
          title={t('about.fontsTitle')}
          credits={FONT_CREDITS}
          onOpenLink={openLink}
        />
      </ScreenScrollView>
    </Screen>
  )
}
