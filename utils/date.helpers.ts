import type { i18n as I18n } from 'i18next'

/** YYYY-MM-DD in the device's time zone. */
export function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-')
}

export function formatDay(timestamp: string, { t, language }: I18n): string {
  const date = new Date(timestamp)
  const today = new Date()
  const yesterday = new Date(
    today.getFullYear(),
    today.getMonth(),
    today.getDate() - 1,
  )
  const day = formatLocalDate(date)
  if (day === formatLocalDate(today)) return t('history.today')
  if (day === formatLocalDate(yesterday)) return t('history.yesterday')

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
