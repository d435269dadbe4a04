import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import type { ColorName } from '@/constants/design-tokens'
import {
  isToggleOn,
  PAGE_TOGGLES,
  type PageToggle,
} from '@/core/settings/page-toggles'
import type { Settings } from '@/core/settings/settings-schema'
import type { ReadAloudSession } from '@/core/speech/read-aloud-session'
import { cn } from '@/utils/cn'
import { useObservable } from '@/utils/use-observable'

import { Icon } from '../ui/icon'
import { Text } from '../ui/text'
import { useCompactLayout } from '../ui/use-compact-layout'
import { ToolbarButton } from './toolbar-button'

type ToggleIconProps = {
  toggle: PageToggle
  settings: Settings
  color: ColorName
}

function ToggleIcon({
  toggle,
  settings,
  color,
}: ToggleIconProps): ReactElement {
  if (toggle === 'colors') {
    return <Icon name='color-palette-outline' color={color} />
  }
  const glyphs = {
    pinyin: settings.zhuyinOn ? 'ㄅ' : 'pīn',
    underline: '文',
    script: settings.script === 'simp' ? '简' : '繁',
  }
  return (
    <Text
      size='header'
      font={toggle === 'pinyin' ? 'medium' : 'hanzi'}
      color={color}
      allowFontScaling={false}
      style={toggle === 'underline' && { textDecorationLine: 'underline' }}>
      {glyphs[toggle]}
    </Text>
  )
}

type Props = {
  settings: Settings
  isLocked: boolean
  onToggle: (toggle: PageToggle) => void
  onOpenScriptPicker: () => void
  onOpenPrestudy: () => void
  readAloud: ReadAloudSession
}

/** It scrolls sideways where long labels or large text do not fit. */
export function Toolbar(props: Props): ReactElement {
  const { t } = useTranslation()
  const { settings, isLocked, readAloud } = props
  const isCompact = useCompactLayout()
  const isListening = useObservable(readAloud, (state) => state !== null)

  return (
    <View
      role='toolbar'
      aria-label={t('toolbar.label')}
      className='items-center border-t border-border'>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        className='w-full max-w-content'
        contentContainerClassName={cn(
          'grow py-1.5',
          isCompact ? 'gap-0.5 px-0.5' : 'gap-1 px-1.5',
        )}>
        {PAGE_TOGGLES.map((toggle) => (
          <ToolbarButton
            key={toggle}
            label={
              toggle === 'pinyin' && settings.zhuyinOn
                ? t('toolbar.zhuyin')
                : t(`toolbar.${toggle}`)
            }
            renderIcon={(color) => (
              <ToggleIcon toggle={toggle} settings={settings} color={color} />
            )}
            isOn={isToggleOn(settings, toggle)}
            isLocked={isLocked}
            onPress={() => props.onToggle(toggle)}
            onLongPress={
              toggle === 'script' ? props.onOpenScriptPicker : undefined
            }
          />
        ))}
        <ToolbarButton
          label={t('toolbar.prestudy')}
          renderIcon={(color) => <Icon name='list-outline' color={color} />}
          isLocked={isLocked}
          onPress={props.onOpenPrestudy}
        />
        <ToolbarButton
          label={t('speech.listen')}
          renderIcon={(color) => (
            <Icon
              name={isListening ? 'headset' : 'headset-outline'}
              color={color}
            />
          )}
          isOn={isListening}
          isLocked={isLocked}
          onPress={isListening ? readAloud.close : readAloud.open}
        />
      </ScrollView>
    </View>
  )
}
