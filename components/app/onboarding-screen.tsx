import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatHskLevel, listHskLevels } from '@/core/settings/hsk-levels'
import type { HskScheme } from '@/core/settings/settings-schema'

import { LevelTile } from '../settings/level-picker'
import { Button } from '../ui/button'
import { Logo } from '../ui/logo'
import { ChoiceRow } from '../ui/rows'
import { Screen, ScreenFooter, ScreenScrollView } from '../ui/screen'
import { Card } from '../ui/section'
import { Text } from '../ui/text'
import { TextButton } from '../ui/text-button'

/** The string keys of levels 1 to 7. */
const LEVEL_KEYS = [
  'level1',
  'level2',
  'level3',
  'level4',
  'level5',
  'level6',
  'level7',
] as const

type Props = {
  scheme: HskScheme
  /** `level` is undefined when the learner skips the question. */
  onComplete: (level?: number) => void
}

/** The first launch's only question. */
export function OnboardingScreen({ scheme, onComplete }: Props): ReactElement {
  const { t } = useTranslation()
  const [selectedLevel, setSelectedLevel] = useState<number>()

  return (
    <Screen>
      <View className='min-h-16 flex-row items-center justify-between px-5'>
        <Logo size={44} />
        <TextButton
          size='body'
          label={t('onboarding.skip')}
          onPress={() => onComplete()}
        />
      </View>
      <ScreenScrollView>
        <View className='gap-1.5 px-1 pt-2'>
          <Text
            role='heading'
            size='title'
            font='bold'
            maxFontSizeMultiplier={1.2}
            className='tracking-tight'>
            {t('onboarding.title')}
          </Text>
          <Text color='muted'>{t('onboarding.message')}</Text>
        </View>
        <View role='radiogroup' aria-label={t('onboarding.title')}>
          <Card>
            {listHskLevels(scheme).map((level) => (
              <ChoiceRow
                key={level}
                role='radio'
                label={t('common.hskLevel', { level: formatHskLevel(level) })}
                description={t(`onboarding.${LEVEL_KEYS[level - 1]}`)}
                leading={
                  <View aria-hidden className='w-touch'>
                    <LevelTile
                      level={level}
                      isSelected={level === selectedLevel}
                    />
                  </View>
                }
                isChecked={level === selectedLevel}
                onPress={() => setSelectedLevel(level)}
              />
            ))}
          </Card>
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('onboarding.start')}
          isDisabled={selectedLevel === undefined}
          onPress={() => onComplete(selectedLevel)}
        />
      </ScreenFooter>
    </Screen>
  )
}
