import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { PrestudySession } from '@/core/reader/prestudy-session'
import { useObservableState } from '@/utils/use-observable'

import { LoadingState, MessageState } from '../ui/message-state'
import { Sheet } from '../ui/sheet'
import { Text } from '../ui/text'
import { TextButton } from '../ui/text-button'
import { PrestudyList } from './prestudy-list'
import { PrestudySummary } from './prestudy-summary'

const MESSAGE_ICONS = {
  allKnown: 'ribbon-outline',
  noChineseText: 'language-outline',
  failed: 'alert-circle-outline',
} as const

type Props = { prestudy: PrestudySession }

function PrestudyMessage({
  kind,
  prestudy,
}: Props & { kind: keyof typeof MESSAGE_ICONS }): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <BottomSheetScrollView
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}>
      <MessageState
        icon={MESSAGE_ICONS[kind]}
        title={t(`prestudy.${kind}.title`)}
        message={t(`prestudy.${kind}.message`)}
        action={
          kind === 'failed'
            ? { label: t('common.tryAgain'), onPress: prestudy.open }
            : { label: t('prestudy.keepReading'), onPress: prestudy.close }
        }
      />
    </BottomSheetScrollView>
  )
}

/** Renders nothing while `prestudy` is closed. */
export function PrestudySheet({ prestudy }: Props): ReactElement | null {
  const { t } = useTranslation()
  const state = useObservableState(prestudy)
  if (state.status === 'closed') return null
  const words = state.status === 'ready' ? state.model.words : []

  return (
    <Sheet variant='list' label={t('prestudy.title')} onClose={prestudy.close}>
      <View className='flex-row items-center gap-3 px-5'>
        <Text role='heading' size='heading' font='bold' className='flex-1'>
          {t('prestudy.title')}
        </Text>
        {words.some(({ isSaved }) => !isSaved) && (
          <TextButton
            size='body'
            label={t('prestudy.saveAll')}
            onPress={prestudy.saveAll}
          />
        )}
      </View>
      {state.status === 'loading' && (
        <LoadingState message={t('prestudy.loading')} />
      )}
      {(state.status === 'failed' || state.status === 'noChineseText') && (
        <PrestudyMessage kind={state.status} prestudy={prestudy} />
      )}
      {state.status === 'ready' && (
        <>
          <PrestudySummary
            model={state.model}
            isTruncated={state.content.isTruncated}
          />
          {words.length === 0 ? (
            <PrestudyMessage kind='allKnown' prestudy={prestudy} />
          ) : (
            <PrestudyList
              words={words}
              onReveal={prestudy.revealWord}
              onToggleSaved={prestudy.toggleSaved}
            />
          )}
        </>
      )}
    </Sheet>
  )
}
