import type { VNode } from 'preact'

import { APP_NAME } from '@/constants/app'

import { FILE_NAMES } from '../file-names'
import { Button } from '../views/ui/button'
import { globeOutline, powerOutline } from '../views/ui/icons'
import { MessageState } from '../views/ui/message-state'
import { ToastHost } from '../views/ui/toast-host'
import { useViewState } from '../views/view-context'
import type { PanelSession } from './panel-session'
import { ReadingTools } from './reading-tools'

export function Panel({ session }: { session: PanelSession }): VNode {
  const { t, isSiteEnabled } = useViewState()

  if (!session.hasContentScript) {
    return (
      <main className='panel'>
        <MessageState
          icon={globeOutline}
          title={t('extension.unavailable.title')}
          message={t('extension.unavailable.message')}
          action={{ label: t('browser.reload'), onPress: session.reloadTab }}
        />
      </main>
    )
  }

  return (
    <main className='panel'>
      <Button
        role='switch'
        aria-checked={isSiteEnabled}
        aria-label={t('extension.useOnSite', { host: session.host })}
        className='card row site-row'
        onPress={() => session.setSiteEnabled({ isEnabled: !isSiteEnabled })}>
        <img src={FILE_NAMES.icon} alt='' width={40} height={40} />
        <span className='grow'>
          <strong className='text-header'>{APP_NAME}</strong>
          <span className='truncate text-secondary muted'>{session.host}</span>
        </span>
        <span className='switch' />
      </Button>
      {isSiteEnabled ? (
        <ReadingTools session={session} />
      ) : (
        <MessageState icon={powerOutline} message={t('extension.siteOff')} />
      )}
      <ToastHost toasts={session.toasts} />
    </main>
  )
}
