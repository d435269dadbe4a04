import { Input, InputField } from '@gluestack-ui/themed'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { type TextInputProps, View, type ViewStyle } from 'react-native'

import { FieldError } from './field-error'
import { Icon, type IconName } from './icon'
import { IconButton } from './icon-button'
import { usePalette } from './theme'

type Props = Omit<TextInputProps, 'style'> & {
  /** Read by screen readers, and shown as the placeholder by default. */
  label: string
  value: string
  onChangeText: (text: string) => void
  icon?: IconName
  errorMessage?: string | null
  /** Use `surface` on the grouped background. */
  background?: 'fill' | 'surface'
  style?: ViewStyle
}

export function TextField({
  label,
  icon,
  errorMessage,
  background = 'fill',
  style,
  ...inputProps
}: Props): ReactElement {
  const { t } = useTranslation()
  const { colors } = usePalette()

  return (
    <View className='gap-1.5'>
      <Input
        isInvalid={Boolean(errorMessage)}
        style={{ backgroundColor: colors[background], ...style }}>
        {icon && <Icon name={icon} size={20} color='muted' />}
        <InputField
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          style={{ color: colors.foreground }}
          {...inputProps}
        />
        {inputProps.value !== '' && (
          <IconButton
            icon='close-circle'
            label={t('common.clearText')}
            size={18}
            color='muted'
            onPress={() => inputProps.onChangeText('')}
          />
        )}
      </Input>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  )
}

export function SearchField(props: Props): ReactElement {
  return (
    <TextField
      icon='search-outline'
      autoCapitalize='none'
      autoCorrect={false}
      returnKeyType='search'
      {...props}
    />
  )
}
