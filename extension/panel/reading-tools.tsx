import type { VNode } from 'preact'

import {
  getTogglePatch,
  isToggleOn,
  PAGE_TOGGLES,
  type PageToggle,
} from '@/core/settings/page-toggles'
import type { ChineseScript } from '@/core/settings/settings-schema'

import { Button } from '../views/ui/button'
import { Icon } from '../views/ui/icon'
import {
  chevronDown,
  colorPaletteOutline,
  headsetOutline,
  listOutline,
} from '../views/ui/icons'
import { PremiumLock } from '../views/ui/premium-lock'
import { Hanzi } from '../views/ui/word'
import { useViewState } from '../views/view-context'
import type { PanelSession } from './panel-session'

const SCRIPTS: ChineseScript[] = ['simp', 'trad', 'tradHK', 'tradTW']

const PAGE_ACTIONS = [
  { command: 'openPrestudy', icon: listOutline, labelKey: 'toolbar.prestudy' },
  {
    command: 'openReadAloud',
    icon: headsetOutline,
    labelKey: 'speech.readAloud',
  },
] as const

type Props = { session: PanelSession }

function ToggleButton({
  toggle,
  session,
}: Props & { toggle: PageToggle }): VNode {
  const { t, settings } = useViewState()
  const labelName = toggle === 'pinyin' && settings.zhuyinOn ? 'zhuyin' : toggle
  const glyphs = {
    pinyin: 'pīn',
    zhuyin: <Hanzi>ㄅ</Hanzi>,
    colors: <Icon icon={colorPaletteOutline} size={24} />,
    underline: <Hanzi className='underlined'>文</Hanzi>,
    script: <Hanzi>{settings.script === 'simp' ? '简' : '繁'}</Hanzi>,
  }
  return (
    <Button
      role='switch'
      aria-checked={isToggleOn(settings, toggle)}
      className='toggle text-caption'
      onPress={() => session.updateSettings(getTogglePatch(settings, toggle))}>
      <span aria-hidden className='toggle-glyph text-pinyin'>
        {glyphs[labelName]}
      </span>
      {t(`toolbar.${labelName}`)}
      <PremiumLock />
    </Button>
  )
}

export function ReadingTools({ session }: Props): VNode {
  const { t, settings, isPremium } = useViewState()
  return (
    <>
      <div className='card'>
        <div role='group' aria-label={t('toolbar.label')} className='toggles'>
          {PAGE_TOGGLES.map((toggle) => (
            <ToggleButton key={toggle} toggle={toggle} session={session} />
          ))}
        </div>
        <label className='row script-row'>
          {t('scripts.title')}
          <select
            className='grow muted'
            value={settings.script}
            onChange={({ currentTarget }) =>
              session.updateSettings({
                script: SCRIPTS[currentTarget.selectedIndex],
              })
            }>
            {SCRIPTS.map((script) => (
              <option key={script} value={script}>
                {t(`scripts.${script}`)}
              </option>
            ))}
          </select>
          <Icon icon={chevronDown} size={16} />
        </label>
      </div>
      <div className='page-actions'>
        {PAGE_ACTIONS.map(({ command, icon, labelKey }) => (
          <Button
            key={command}
            className='button card'
            onPress={() =>
              session.sendCommand(isPremium ? command : 'openPremium')
            }>
            <Icon icon={icon} />
            {t(labelKey)}
            <PremiumLock />
          </Button>
        ))}
      </div>
      <p className='panel-hint text-label muted'>{t('extension.siteOn')}</p>
    </>
  )
}
