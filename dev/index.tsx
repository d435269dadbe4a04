import { registerDevMenuItems } from 'expo-dev-client'
import { Platform } from 'react-native'

import { registerApp } from '@/register-app'
import { createDeviceServices } from '@/services/device-services'

import { getDevApiUrl } from './dev-api'
import { FAKE_OUTCOMES, FakeBilling } from './fake-billing'
import { previewServices } from './preview/preview-services'

declare global {
  /** Lets the preview's console and end-to-end tests decide how a purchase ends. */
  var fakeBilling: FakeBilling
}

const isPreview = Platform.OS === 'web'
const billing = new FakeBilling()

if (isPreview) {
  globalThis.fakeBilling = billing
} else {
  void registerDevMenuItems(
    FAKE_OUTCOMES.map((outcome) => ({
      name: `Purchase outcome: ${outcome}`,
      callback: () => billing.setOutcome(outcome),
      shouldCollapse: true,
    })),
  )
}

registerApp({
  ...createDeviceServices({ apiUrl: getDevApiUrl() }),
  ...(isPreview && previewServices),
  billing,
})
