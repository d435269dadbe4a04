import { createBackgroundClient } from '../protocol/background-client'

export const background = createBackgroundClient()
