export const HOME_SCREEN_ICONS = {
  paste: 'clipboard-outline',
  dictionary: 'book-outline',
  bookmarks: 'star-outline',
  history: 'time-outline',
} as const
