import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { WordRow } from './word-row'

type Props = { character: string; className: string }

/** A character that the dictionary has no entry for. */
export function UnknownCharacterRow({
  character,
  className,
}: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <WordRow
      disabled
      className={className}
      word={{
        headword: character,
        syllables: [],
        gloss: t('popup.noCharacterEntry'),
        hskLevel: null,
      }}
    />
  )
}
