import { registerApp } from '@/register-app'
import { requireHttpsUrl } from '@/services/api-url.service'
import { createDeviceServices } from '@/services/device-services'

registerApp(
  createDeviceServices({
    apiUrl: requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL),
  }),
)
