import { Redirect } from 'expo-router'
import type { ReactElement } from 'react'

/** An unknown deep link opens the Browser tab. */
export default function NotFoundScreen(): ReactElement {
  return <Redirect href='/' />
}
