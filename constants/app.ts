export const APP_NAME = 'Diandu'
export const APP_SCHEME = 'diandu'
export const BUNDLE_IDENTIFIER = 'app.diandu'

/** The iOS container that the app and the Safari extension share. */
export const APP_GROUP = `group.${BUNDLE_IDENTIFIER}`
