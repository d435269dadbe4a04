import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  EXPORT_FIELDS,
  type ExportCard,
  type ExportField,
  type ExportLayout,
} from '@/core/saved-words/anki-export'
import type { Folder } from '@/core/saved-words/schemas'
import { getFolderName } from '@/i18n/folder-names'

import { FolderPickerSheet } from '../folders/folder-picker-sheet'
import { OptionSheet } from '../ui/option-sheet'
import { ChoiceRow, LinkRow } from '../ui/rows'
import { Section } from '../ui/section'
import { CardPreview } from './card-preview'

const LAYOUTS: ExportLayout[] = ['columns', 'frontBack']

type Props = {
  folders: Folder[]
  folder: Folder
  layout: ExportLayout
  fields: ExportField[]
  previewCard: ExportCard | null
  isPremium: boolean
  onSelectFolder: (folderId: string) => void
  onSelectLayout: (layout: ExportLayout) => void
  onToggleField: (field: ExportField) => void
}

export function ExportOptions({
  folders,
  folder,
  layout,
  fields,
  previewCard,
  isPremium,
  onSelectFolder,
  onSelectLayout,
  onToggleField,
}: Props): ReactElement {
  const { t } = useTranslation()
  const [picker, setPicker] = useState<'folder' | 'layout' | null>(null)

  return (
    <>
      <Section>
        <LinkRow
          label={t('export.folder')}
          value={getFolderName(folder, t)}
          onPress={() => setPicker('folder')}
        />
      </Section>
      <Section title={t('export.back')}>
        {EXPORT_FIELDS.map((field) => (
          <ChoiceRow
            key={field}
            role='checkbox'
            label={t(`export.fields.${field}`)}
            isChecked={fields.includes(field)}
            isLocked={field === 'translation' && !isPremium}
            onPress={() => onToggleField(field)}
          />
        ))}
      </Section>
      <Section
        title={t('export.preview')}
        action={{
          label: t('export.currentLayout', {
            name: t(`export.layouts.${layout}.label`),
          }),
          onPress: () => setPicker('layout'),
        }}
        footnote={t(`export.layouts.${layout}.description`)}>
        <CardPreview card={previewCard} fields={fields} />
      </Section>

      {picker === 'folder' && (
        <FolderPickerSheet
          title={t('export.folder')}
          folders={folders}
          value={folder.id}
          onSelect={onSelectFolder}
          onClose={() => setPicker(null)}
        />
      )}
      {picker === 'layout' && (
        <OptionSheet
          title={t('export.layout')}
          options={LAYOUTS.map((value) => ({
            value,
            label: t(`export.layouts.${value}.label`),
            description: t(`export.layouts.${value}.description`),
          }))}
          value={layout}
          onSelect={onSelectLayout}
          onClose={() => setPicker(null)}
        />
      )}
    </>
  )
}
