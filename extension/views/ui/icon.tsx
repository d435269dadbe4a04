import { h, type VNode } from 'preact'

/** An Ionicons file is a flat list of self-closing shapes. */
const SHAPE_PATTERN = /<(\w+) ([^>]*)\/>/g
const ATTRIBUTE_PATTERN = /([\w-]+)="([^"]*)"/g

/** Builds elements, because a page's Trusted Types policy can forbid markup. */
function parseShapes(source: string): VNode[] {
  return Array.from(
    source.matchAll(SHAPE_PATTERN),
    ([, tagName, attributes]) => {
      const entries = Array.from(
        attributes.matchAll(ATTRIBUTE_PATTERN),
        (match) => match.slice(1),
      )
      return h(tagName, Object.fromEntries(entries))
    },
  )
}

/** `icon` is an export of icons.ts. The control around it carries the label. */
export function Icon({
  icon,
  size = 22,
}: {
  icon: string
  size?: number
}): VNode {
  return (
    <svg
      aria-hidden
      className='icon'
      viewBox='0 0 512 512'
      width={size}
      height={size}>
      {parseShapes(icon)}
    </svg>
  )
}

export function IconTile({ icon }: { icon: string }): VNode {
  return (
    <span className='icon-tile'>
      <Icon icon={icon} size={20} />
    </span>
  )
}
