import { APP_SCHEME } from '@/constants/app'

export function openPremiumScreen(): void {
  location.assign(`${APP_SCHEME}://premium`)
}
