import { Switch } from '@gluestack-ui/themed'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { ColorName } from '@/constants/design-tokens'
import { cn } from '@/utils/cn'

import { Icon } from './icon'
import { PremiumLock } from './premium-lock'
import {
  SegmentedControl,
  type SegmentedControlProps,
} from './segmented-control'
import { Text } from './text'
import { usePalette } from './theme'

const ROW_CLASSES = 'min-h-row flex-row items-center gap-3 px-4 py-2'
const PRESSABLE_ROW_CLASSES = `${ROW_CLASSES} active:bg-fill`

type RowLabelProps = {
  label: string
  description?: string
  leading?: ReactNode
  labelColor?: ColorName
  /** Marks a Premium control for a free learner. */
  isLocked?: boolean
}

function RowLabel(props: RowLabelProps & { className?: string }): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      {props.leading}
      <View className={cn('shrink grow py-0.5', props.className)}>
        <View className='flex-row items-center gap-1.5'>
          <Text color={props.labelColor} className='shrink'>
            {props.label}
          </Text>
          {props.isLocked && (
            <View accessible role='img' aria-label={t('common.premiumFeature')}>
              <PremiumLock />
            </View>
          )}
        </View>
        {props.description ? (
          <Text size='label' color='muted'>
            {props.description}
          </Text>
        ) : null}
      </View>
    </>
  )
}

/** A label with any trailing content. */
export function Row(
  props: RowLabelProps & { children?: ReactNode },
): ReactElement {
  return (
    <View className={ROW_CLASSES}>
      <RowLabel {...props} />
      {props.children}
    </View>
  )
}

type ActionRowProps = RowLabelProps & {
  onPress: () => void
  children?: ReactNode
}

export function ActionRow(props: ActionRowProps): ReactElement {
  return (
    <Pressable
      role='button'
      onPress={() => props.onPress()}
      className={PRESSABLE_ROW_CLASSES}>
      <RowLabel {...props} />
      {props.children}
    </Pressable>
  )
}

/** Opens another screen or a sheet, and shows the current value. */
export function LinkRow({
  value,
  ...rowProps
}: ActionRowProps & { value?: string }): ReactElement {
  return (
    <ActionRow {...rowProps}>
      {value ? (
        <Text
          size='secondary'
          color='muted'
          className='max-w-[50%] shrink-0 text-right'>
          {value}
        </Text>
      ) : null}
      <Icon name='chevron-forward' size={18} color='muted' />
    </ActionRow>
  )
}

type ChoiceRowProps = ActionRowProps & {
  role: 'checkbox' | 'radio'
  isChecked: boolean
}

export function ChoiceRow(props: ChoiceRowProps): ReactElement {
  return (
    <Pressable
      role={props.role}
      aria-checked={props.isChecked}
      onPress={() => props.onPress()}
      className={PRESSABLE_ROW_CLASSES}>
      <RowLabel {...props} />
      {props.children}
      <Icon
        name={props.isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={props.isChecked ? 'accent' : 'muted'}
      />
    </Pressable>
  )
}

type SwitchRowProps = RowLabelProps & {
  value: boolean
  onChange: (value: boolean) => void
}

export function SwitchRow({
  value,
  onChange,
  ...labelProps
}: SwitchRowProps): ReactElement {
  const { colors } = usePalette()
  return (
    <Row {...labelProps}>
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={labelProps.label}
        value={value}
        onToggle={onChange}
        trackColor={{ false: colors.track, true: colors.accent }}
      />
    </Row>
  )
}

/** The control wraps below the label when the two do not fit on one line. */
export function SegmentedRow<Value extends string>(
  props: RowLabelProps & SegmentedControlProps<Value>,
): ReactElement {
  return (
    <View className='min-h-row flex-row flex-wrap content-center items-center gap-x-3 gap-y-2 px-4 py-2'>
      {/* React Native never wraps after a lone child that can grow and shrink. */}
      <RowLabel {...props} className='max-w-full shrink-0' />
      <SegmentedControl {...props} />
    </View>
  )
}
