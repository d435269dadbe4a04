import { useNavigation } from 'expo-router'

import type { UpdateState } from '@/core/dictionary-update/dictionary-updater'
import { i18n } from '@/i18n'
import { showToast } from '@/utils/toast.helpers'
import { useObservableState } from '@/utils/use-observable'

import { useAppSessions } from '../app/use-app-sessions'
import { useDictionary } from '../use-dictionary'

type DictionaryUpdate = {
  version: number
  state: UpdateState
  startUpdate: () => Promise<void>
  cancelDownload: () => void
}

function showOutcomeToast({ status }: UpdateState): void {
  if (status !== 'updated' && status !== 'failed') return
  showToast({
    kind: status === 'updated' ? 'success' : 'error',
    message: i18n.t(`dictionaryUpdate.${status}`),
  })
}

/** A learner who has left the screen gets the outcome as a toast. */
export function useDictionaryUpdate(): DictionaryUpdate {
  const { dictionaryUpdater } = useAppSessions()
  const { version } = useDictionary()
  const state = useObservableState(dictionaryUpdater)
  const navigation = useNavigation()

  return {
    version,
    state,
    async startUpdate() {
      await dictionaryUpdater.startUpdate()
      if (!navigation.isFocused())
        showOutcomeToast(dictionaryUpdater.getState())
    },
    cancelDownload: dictionaryUpdater.cancelDownload,
  }
}
