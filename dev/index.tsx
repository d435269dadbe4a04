import { Platform } from 'react-native'

import { registerApp } from '@/register-app'
import { createDeviceServices } from '@/services/device-services'

import { getDevApiUrl } from './dev-api'
import { FakeBilling } from './fake-billing'
import { previewServices } from './preview/preview-services'

registerApp({
  ...createDeviceServices({ apiUrl: getDevApiUrl() }),
  ...(Platform.OS === 'web' && previewServices),
  billing: new FakeBilling(),
})
