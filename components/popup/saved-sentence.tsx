import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { isWebUrl } from '@/core/browser/address'
import type { SavedWord } from '@/core/saved-words/schemas'

import { Text } from '../ui/text'
import { LinkButton } from './link-button'
import { PopupSection } from './popup-section'

type Props = { savedWord: SavedWord; onOpenUrl: (url: string) => void }

/** The sentence and page that a word was saved from, where it has them. */
export function SavedSentence({
  savedWord: { contextSentence, sourceUrl },
  onOpenUrl,
}: Props): ReactElement | null {
  const { t } = useTranslation()
  if (!contextSentence && !sourceUrl) return null

  return (
    <PopupSection title={t('popup.savedSentence')}>
      {contextSentence ? (
        <Text selectable size='header' font='hanzi' className='mb-1'>
          {contextSentence}
        </Text>
      ) : null}
      {sourceUrl !== null && isWebUrl(sourceUrl) && (
        <LinkButton
          label={t('popup.openSource')}
          url={sourceUrl}
          onOpenUrl={onOpenUrl}
        />
      )}
    </PopupSection>
  )
}
