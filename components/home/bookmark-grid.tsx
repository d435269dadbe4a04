import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import type { Bookmark } from '@/core/browser/bookmarks'
import { containsHan } from '@/core/text/han'

import { SiteTile } from '../history/site-tile'
import { Text } from '../ui/text'

type Props = { bookmarks: Bookmark[]; onOpenUrl: (url: string) => void }

export function BookmarkGrid({ bookmarks, onOpenUrl }: Props): ReactElement {
  return (
    <View className='flex-row flex-wrap gap-y-3'>
      {bookmarks.map((bookmark) => (
        <Pressable
          key={bookmark.id}
          role='link'
          onPress={() => onOpenUrl(bookmark.url)}
          className='w-1/4 items-center gap-1.5 active:opacity-60'>
          <SiteTile size='large' site={bookmark} />
          <Text
            size='label'
            font={containsHan(bookmark.title) ? 'hanzi' : 'regular'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className='max-w-full'>
            {bookmark.title}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
