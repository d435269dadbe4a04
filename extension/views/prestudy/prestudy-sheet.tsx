import type { VNode } from 'preact'

import type {
  PrestudySession,
  PrestudyState,
} from '@/core/reader/prestudy-session'

import { Button } from '../ui/button'
import { alertCircleOutline, languageOutline, ribbonOutline } from '../ui/icons'
import { MessageState } from '../ui/message-state'
import { PrivateText } from '../ui/private-text'
import { Sheet, type SheetLayout } from '../ui/sheet'
import { useViewState } from '../view-context'
import { PrestudyList } from './prestudy-list'
import { PrestudySummary } from './prestudy-summary'

const MESSAGE_ICONS = {
  allKnown: ribbonOutline,
  noChineseText: languageOutline,
  failed: alertCircleOutline,
}

type Props = {
  state: PrestudyState
  prestudy: PrestudySession
  layout: SheetLayout
}

function getMessageKind(
  state: PrestudyState,
): keyof typeof MESSAGE_ICONS | null {
  if (state.status === 'failed' || state.status === 'noChineseText')
    return state.status
  return state.status === 'ready' && state.model.words.length === 0
    ? 'allKnown'
    : null
}

export function PrestudySheet({ state, prestudy, layout }: Props): VNode {
  const { t } = useViewState()
  const words = state.status === 'ready' ? state.model.words : []
  const messageKind = getMessageKind(state)

  return (
    <Sheet label={t('prestudy.title')} layout={layout} onClose={prestudy.close}>
      <div className='prestudy-header'>
        <h2 className='grow text-heading'>{t('prestudy.title')}</h2>
        {words.some(({ isSaved }) => !isSaved) && (
          <Button
            aria-label={t('prestudy.saveAll')}
            className='text-button'
            onPress={prestudy.saveAll}>
            <PrivateText text={t('prestudy.saveAll')} />
          </Button>
        )}
      </div>
      {state.status === 'loading' && (
        <div className='message-state'>
          <span className='spinner accent' />
          <p className='muted'>{t('prestudy.loading')}</p>
        </div>
      )}
      {state.status === 'ready' && (
        <PrestudySummary
          model={state.model}
          isTruncated={state.content.isTruncated}
        />
      )}
      {words.length > 0 && <PrestudyList words={words} prestudy={prestudy} />}
      {messageKind && (
        <MessageState
          icon={MESSAGE_ICONS[messageKind]}
          title={t(`prestudy.${messageKind}.title`)}
          message={t(`prestudy.${messageKind}.message`)}
          action={
            messageKind === 'failed'
              ? { label: t('common.tryAgain'), onPress: prestudy.open }
              : { label: t('prestudy.keepReading'), onPress: prestudy.close }
          }
        />
      )}
    </Sheet>
  )
}
