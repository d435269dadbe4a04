import { usePreferencesStore } from '@/controllers/stores/preferences.store'
import type { ReaderController } from '@/core/reader/reader-controller'
import { updateSettings } from '@/core/settings/update-settings'
import type { SpeechHost } from '@/core/speech/speech-host'
import { i18n } from '@/i18n'
import type { PlatformServices } from '@/services/platform-services'
import { openPremiumScreen } from '@/utils/navigation.helpers'
import { showToast } from '@/utils/toast.helpers'

export function createSpeechHost(
  { audioPlayer, api, storage }: PlatformServices,
  { findWordRanges }: ReaderController,
): SpeechHost {
  return {
    player: audioPlayer,
    synthesizeSpeech: api.synthesizeSpeech,
    findWordRanges,
    preferences: usePreferencesStore,
    onPremiumRequired: openPremiumScreen,

    // After a failed write, the notice is shown again next time.
    onNoticeAccepted: () =>
      updateSettings(storage.records, { speechNoticeAccepted: true }).catch(
        () => undefined,
      ),

    onFailure: (failure) =>
      showToast({
        kind: 'error',
        message: i18n.t(`speech.failures.${failure}`),
      }),
  }
}
