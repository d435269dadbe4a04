import type { ComponentChildren, VNode } from 'preact'
import { useLayoutEffect, useRef } from 'preact/hooks'

import { useViewState } from '../view-context'
import { Button } from './button'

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
  // iOS shows the keyboard only for a field that is focused during the tap.
  useLayoutEffect(() => {
    const root = surface.current?.getRootNode() as ShadowRoot
    const opener = root.activeElement as HTMLElement | null
    const focusTarget =
      surface.current?.querySelector('input') ?? surface.current
    focusTarget?.focus({ preventScroll: true })
    return () => opener?.focus({ preventScroll: true })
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
