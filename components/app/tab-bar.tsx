import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '../ui/icon'
import { Text } from '../ui/text'

const TABS = [
  { routeName: 'index', labelKey: 'tabs.browser', icon: 'compass' },
  { routeName: 'words', labelKey: 'tabs.words', icon: 'bookmarks' },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: 'settings' },
] as const

/** Unlike the default bar, its height follows the system's text size. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation()
  const selectedName = state.routes[state.index].name

  function selectTab(routeName: string): void {
    const target = state.routes.find(({ name }) => name === routeName)?.key
    // A stack returns to its first screen when its own tab is pressed again.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true })
    if (routeName !== selectedName) navigation.navigate(routeName)
  }

  return (
    <View
      className='items-center border-t border-border bg-background'
      style={{ paddingBottom: insets.bottom }}>
      <View role='tablist' className='w-full max-w-content flex-row'>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = routeName === selectedName
          const color = isSelected ? 'accent' : 'muted'
          return (
            <Pressable
              key={routeName}
              role='tab'
              aria-selected={isSelected}
              onPress={() => selectTab(routeName)}
              className='min-h-[52px] flex-1 items-center justify-center gap-0.5 py-1 active:opacity-60'>
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={24}
                color={color}
              />
              <Text
                size='caption'
                font='medium'
                color={color}
                maxFontSizeMultiplier={1.3}>
                {t(labelKey)}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}
