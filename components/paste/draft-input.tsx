import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { FONT_FAMILIES } from '@/constants/design-tokens'
import { alignToCodePoint } from '@/core/text/sentences'

import { Icon } from '../ui/icon'
import { Text } from '../ui/text'
import { usePalette } from '../ui/theme'

/** A native text input lays out all of its text again on each keystroke. */
const MAX_EDITABLE_LENGTH = 20_000
const PREVIEW_LENGTH = 1_500
const TEXT_STYLE = {
  fontFamily: FONT_FAMILIES.regular,
  fontSize: 18,
  lineHeight: 28,
}

type Props = { text: string; onChangeText: (text: string) => void }

function DraftPreview({ text }: { text: string }): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <View className='flex-row items-center gap-2 bg-tint px-4 py-3'>
        <Icon name='information-circle' size={20} color='onTint' />
        <Text size='secondary' color='onTint' className='flex-1'>
          {t('paste.previewOnly')}
        </Text>
      </View>
      <View className='flex-1 overflow-hidden px-4 pt-4'>
        <Text style={TEXT_STYLE}>
          {text.slice(0, alignToCodePoint(text, PREVIEW_LENGTH))}
        </Text>
      </View>
    </>
  )
}

export function DraftInput({ text, onChangeText }: Props): ReactElement {
  const { t } = useTranslation()
  const { colors } = usePalette()
  if (text.length > MAX_EDITABLE_LENGTH) return <DraftPreview text={text} />

  return (
    <TextInput
      multiline
      aria-label={t('paste.label')}
      placeholder={t('paste.placeholder')}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      textAlignVertical='top'
      value={text}
      onChangeText={onChangeText}
      className='flex-1 p-4'
      style={[
        TEXT_STYLE,
        { color: colors.foreground, outlineStyle: 'solid', outlineWidth: 0 },
      ]}
    />
  )
}
