import type { i18n as I18n } from 'i18next'

/** Identifies the local calendar day of an ISO timestamp. */
export function getDayKey(timestamp: string): string {
  return new Date(timestamp).toDateString()
}

export function formatDay(timestamp: string, { t, language }: I18n): string {
  const today = new Date()
  const yesterday = new Date(
    today.getFullYear(),
    today.getMonth(),
    today.getDate() - 1,
  )
  if (getDayKey(timestamp) === today.toDateString()) return t('history.today')
  if (getDayKey(timestamp) === yesterday.toDateString())
    return t('history.yesterday')

  const date = new Date(timestamp)
  const year =
    date.getFullYear() === today.getFullYear() ? undefined : 'numeric'
  return date.toLocaleDateString(language, {
    year,
    month: 'long',
    day: 'numeric',
  })
}

export function formatTime(timestamp: string, { language }: I18n): string {
  return new Date(timestamp).toLocaleTimeString(language, {
    hour: 'numeric',
    minute: '2-digit',
  })
}
