/** The screens that the start page and the page menu open, by route name. */
export const HOME_SCREEN_ICONS = {
  paste: 'clipboard-outline',
  dictionary: 'book-outline',
  bookmarks: 'star-outline',
  history: 'time-outline',
} as const

export type HomeScreenName = keyof typeof HOME_SCREEN_ICONS
