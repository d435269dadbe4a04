import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { InfoRow } from '@/components/settings/info-row'
import { BackHeader } from '@/components/ui/headers'
import { Icon } from '@/components/ui/icon'
import { Screen, ScreenScrollView } from '@/components/ui/screen'
import { Section } from '@/components/ui/section'
import { Text } from '@/components/ui/text'
import { leaveScreen } from '@/utils/navigation.helpers'

const TOPIC_ICONS = {
  'local.words': 'bookmarks-outline',
  'local.lookups': 'book-outline',
  'sent.speech': 'headset-outline',
  'sent.translation': 'language-outline',
  'sent.order': 'receipt-outline',
  'sent.update': 'cloud-download-outline',
  'notes.websites': 'globe-outline',
  'notes.privateTabs': 'eye-off-outline',
  'notes.backups': 'phone-portrait-outline',
} as const

function Topic({ name }: { name: keyof typeof TOPIC_ICONS }): ReactElement {
  const { t } = useTranslation()
  return (
    <InfoRow
      icon={TOPIC_ICONS[name]}
      title={t(`privacy.${name}.title`)}
      message={t(`privacy.${name}.message`)}
    />
  )
}

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen hasTabBar>
      <BackHeader title={t('privacy.title')} onBack={leaveScreen} />
      <ScreenScrollView>
        <View className='items-center gap-1 px-4 pb-1'>
          <View className='mb-2 size-16 items-center justify-center rounded-full bg-tint'>
            <Icon name='shield-checkmark' size={32} color='accent' />
          </View>
          <Text size='heading' font='bold' className='text-center'>
            {t('privacy.summary.title')}
          </Text>
          <Text color='muted' className='text-center'>
            {t('privacy.summary.message')}
          </Text>
        </View>
        <Section title={t('privacy.local.title')}>
          <Topic name='local.words' />
          <Topic name='local.lookups' />
        </Section>
        <Section
          title={t('privacy.sent.title')}
          footnote={t('privacy.sent.footnote')}>
          <Topic name='sent.speech' />
          <Topic name='sent.translation' />
          <Topic name='sent.order' />
          <Topic name='sent.update' />
        </Section>
        <Section title={t('privacy.notes.title')}>
          <Topic name='notes.websites' />
          <Topic name='notes.privateTabs' />
          <Topic name='notes.backups' />
        </Section>
      </ScreenScrollView>
    </Screen>
  )
}
