import { requireHttpsUrl } from '@/core/api/https-url'
import { registerApp } from '@/register-app'
import { createDeviceServices } from '@/services/device-services'

registerApp(
  createDeviceServices({
    apiUrl: requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL),
  }),
)
