import type { VNode } from 'preact'

import { Button } from './button'
import { Icon } from './icon'

type Props = {
  icon: string
  title?: string
  message: string
  action?: { label: string; onPress: () => void }
}

/** An empty or error state, with its next step. */
export function MessageState({ icon, title, message, action }: Props): VNode {
  return (
    <div className='message-state scroll'>
      <span className='message-icon'>
        <Icon icon={icon} size={38} />
      </span>
      {title && <h2 className='text-header'>{title}</h2>}
      <p className='muted'>{message}</p>
      {action && (
        <Button className='button primary' onPress={action.onPress}>
          {action.label}
        </Button>
      )}
    </div>
  )
}
