import type { VNode } from 'preact'

import type { ToastStore } from '../toast-store'
import { useObservableState } from '../use-observable-state'
import { useViewState } from '../view-context'
import { Icon } from './icon'
import { alertCircle, checkmarkCircle } from './icons'
import { PrivateText } from './private-text'

export function ToastHost({ toasts }: { toasts: ToastStore }): VNode {
  const { t } = useViewState()
  const toast = useObservableState(toasts)
  return (
    <div role='status' className='toast-host'>
      {toast && (
        <p className={`toast toast-${toast.kind} text-secondary`}>
          <Icon icon={toast.kind === 'error' ? alertCircle : checkmarkCircle} />
          <PrivateText text={toast.formatMessage(t)} />
        </p>
      )}
    </div>
  )
}
