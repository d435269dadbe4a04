import type { ComponentChildren, VNode } from 'preact'

import { Button } from './button'
import { Icon } from './icon'
import { checkmarkCircle, ellipseOutline } from './icons'
import { Modal } from './modal'
import { PrivateText } from './private-text'

type OptionMenuProps<Value> = {
  title: string
  options: { value: Value; label: string; leading?: VNode }[]
  value: Value | null
  onSelect: (value: Value) => Promise<void>
  onClose: () => void
  /** Rows below the options. */
  children?: ComponentChildren
}

/** A single choice. It closes once the selection has been stored. */
export function OptionMenu<Value>(props: OptionMenuProps<Value>): VNode {
  const { title, onSelect, onClose } = props
  return (
    <Modal variant='menu' title={title} onClose={onClose}>
      <div role='radiogroup' aria-label={title}>
        {props.options.map(({ value, label, leading }) => (
          <Button
            key={value}
            role='radio'
            aria-label={label}
            aria-checked={value === props.value}
            className='row'
            onPress={() => onSelect(value).then(onClose)}>
            {leading}
            <span className='grow'>
              <PrivateText text={label} className='truncate' />
            </span>
            <Icon
              icon={value === props.value ? checkmarkCircle : ellipseOutline}
              size={24}
            />
          </Button>
        ))}
      </div>
      {props.children}
    </Modal>
  )
}
