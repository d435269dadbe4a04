import type { ComponentChildren, VNode } from 'preact'
import { useEffect, useRef } from 'preact/hooks'

import { useViewState } from '../view-context'
import { Button } from './button'
import { Icon } from './icon'
import { checkmark } from './icons'
import { PrivateText } from './private-text'

type ModalProps = {
  /** A `menu` holds rows, and is a bottom sheet on a phone. */
  variant: 'menu' | 'dialog'
  title: string
  onClose: () => void
  children: ComponentChildren
}

export function Modal({
  variant,
  title,
  onClose,
  children,
}: ModalProps): VNode {
  const { t } = useViewState()
  const surface = useRef<HTMLDivElement>(null)
  useEffect(() => {
    const focusTarget =
      surface.current?.querySelector('input') ?? surface.current
    focusTarget?.focus({ preventScroll: true })
  }, [])

  return (
    <div
      className={`modal modal-${variant}`}
      onKeyDown={({ key }) => key === 'Escape' && onClose()}>
      {/* A dialog can hold typed text, so only its Cancel button closes it. */}
      {variant === 'menu' ? (
        <Button
          aria-label={t('common.dismiss')}
          className='scrim'
          onPress={onClose}
        />
      ) : (
        <div className='scrim' />
      )}
      <div
        ref={surface}
        role='dialog'
        aria-modal
        aria-label={title}
        tabIndex={-1}
        className='modal-surface'>
        <h2 className='text-header'>{title}</h2>
        {children}
      </div>
    </div>
  )
}

type DialogActionsProps = {
  confirmLabel: string
  onConfirm: () => void | Promise<void>
  onCancel: () => void
}

export function DialogActions(props: DialogActionsProps): VNode {
  const { t } = useViewState()
  return (
    <div className='dialog-actions'>
      <Button className='button' onPress={props.onCancel}>
        {t('common.cancel')}
      </Button>
      <Button
        type='submit'
        className='button primary'
        onPress={props.onConfirm}>
        {props.confirmLabel}
      </Button>
    </div>
  )
}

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
            {value === props.value && <Icon icon={checkmark} />}
          </Button>
        ))}
      </div>
      {props.children}
    </Modal>
  )
}
