import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '../ui/icon'
import { Text } from '../ui/text'
import {
  ExtensionSwitchIllustration,
  LookupIllustration,
  PageMenuIllustration,
  PermissionIllustration,
} from './step-illustrations'

const STEPS = [
  { name: 'openMenu', Illustration: PageMenuIllustration },
  { name: 'turnOn', Illustration: ExtensionSwitchIllustration },
  { name: 'allow', Illustration: PermissionIllustration },
  { name: 'read', Illustration: LookupIllustration },
] as const

function StepCard({ index }: { index: number }): ReactElement {
  const { t } = useTranslation()
  const { name, Illustration } = STEPS[index]
  return (
    // Focusable, so that a keyboard can scroll a screen that has no controls.
    <View
      accessible
      tabIndex={0}
      className='overflow-hidden rounded-card bg-surface'>
      <View aria-hidden className='items-center bg-tint p-4'>
        <View className='w-full max-w-64 gap-2'>
          <Illustration />
        </View>
      </View>
      <View className='gap-0.5 p-4'>
        <Text size='label' font='semibold' color='accent'>
          {t('extensionSetup.step', { number: index + 1 })}
        </Text>
        <Text font='semibold'>{t(`extensionSetup.steps.${name}.title`)}</Text>
        <Text size='secondary' color='muted'>
          {t(`extensionSetup.steps.${name}.message`)}
        </Text>
      </View>
    </View>
  )
}

export function SetupSteps(): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <View className='gap-1 px-1'>
        <Text role='heading' size='heading' font='bold'>
          {t('extensionSetup.headline')}
        </Text>
        <Text color='muted'>{t('extensionSetup.introduction')}</Text>
      </View>
      {STEPS.map(({ name }, index) => (
        <StepCard key={name} index={index} />
      ))}
      <View className='flex-row gap-2 px-1'>
        <Icon name='shield-checkmark-outline' size={18} color='muted' />
        <Text size='label' color='muted' className='flex-1'>
          {t('extensionSetup.privacy')}
        </Text>
      </View>
    </>
  )
}
