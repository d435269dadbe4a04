export { AppStack as default } from '@/components/app/app-stack'

export const unstable_settings = { anchor: 'index' }
