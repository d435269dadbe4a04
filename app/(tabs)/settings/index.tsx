import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { PremiumCard } from '@/components/premium/premium-card'
import { AppearanceSection } from '@/components/settings/appearance-section'
import { DefinitionsSection } from '@/components/settings/definitions-section'
import { DictionarySection } from '@/components/settings/dictionary-section'
import { LevelSection } from '@/components/settings/level-section'
import { MoreSection } from '@/components/settings/more-section'
import { ReadingSection } from '@/components/settings/reading-section'
import {
  SpeechEngineRow,
  SpeechSpeedRow,
} from '@/components/speech/speech-options'
import { TitleHeader } from '@/components/ui/headers'
import { Screen, ScreenScrollView } from '@/components/ui/screen'
import { Section } from '@/components/ui/section'
import { useDictionaryUpdate } from '@/hooks/settings/use-dictionary-update'
import { useSampleWords } from '@/hooks/settings/use-sample-words'
import { usePremiumGate } from '@/hooks/use-premium-gate'
import { useSettings, useUpdateSettings } from '@/hooks/use-settings'
import { openPremiumScreen } from '@/utils/navigation.helpers'

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation()
  const settings = useSettings()
  const updateSettings = useUpdateSettings()
  const { isPremium } = usePremiumGate()
  const sampleWords = useSampleWords()
  const dictionaryUpdate = useDictionaryUpdate()
  const sectionProps = { settings, isPremium, onChange: updateSettings }
  const premiumCard = (
    <PremiumCard isPremium={isPremium} onPress={openPremiumScreen} />
  )

  return (
    <Screen hasTabBar>
      <TitleHeader title={t('tabs.settings')} />
      <ScreenScrollView>
        {!isPremium && premiumCard}
        <LevelSection {...sectionProps} />
        <ReadingSection {...sectionProps} sampleWords={sampleWords} />
        <DefinitionsSection
          {...sectionProps}
          onOpenLanguages={() => router.navigate('/settings/native-language')}
        />
        <Section title={t('speech.readAloud')}>
          <SpeechEngineRow {...sectionProps} isLocked={!isPremium} />
          <SpeechSpeedRow {...sectionProps} isLocked={!isPremium} />
        </Section>
        <AppearanceSection
          {...sectionProps}
          onOpenLanguages={() =>
            router.navigate('/settings/interface-language')
          }
        />
        <DictionarySection
          version={dictionaryUpdate.version}
          state={dictionaryUpdate.state}
          onUpdate={dictionaryUpdate.startUpdate}
          onCancel={dictionaryUpdate.cancelDownload}
        />
        <MoreSection
          onOpenPage={(name) => router.navigate(`/settings/${name}`)}
        />
        {isPremium && premiumCard}
      </ScreenScrollView>
    </Screen>
  )
}
