import { isElement, isShadowRoot, isText } from '../dom/nodes'
import { unregisterReplacement } from '../dom/source-text'
import { throttle } from '../timing'
import { divideLongText } from './long-text'
import { restoreIfCopied } from './own-elements'
import { ShadowRootWatcher } from './shadow-root-watcher'
import { TextGroup } from './text-group'
import {
  canAnnotate,
  findChineseRuns,
  type TextContainer,
  walkContainers,
} from './text-scanner'

const OBSERVER_OPTIONS: MutationObserverInit = {
  subtree: true,
  childList: true,
  characterData: true,
  attributeFilter: ['contenteditable', 'lang'],
}

const GROUPING_INTERVAL_MS = 16

type TextTrackerOptions = {
  uiElement: Element | null
  onGroupAdded: (group: TextGroup) => void
  onGroupRemoved: (group: TextGroup) => void
}

function isInLiveDocument(node: Node): boolean {
  return node.isConnected && node.ownerDocument?.defaultView !== null
}

/** Keeps one `TextGroup` per run of Chinese text while the page changes. */
export class TextTracker {
  private readonly groups = new Set<TextGroup>()
  private readonly groupsByNode = new WeakMap<Text, TextGroup>()
  /** The containers whose text nodes have to be grouped again. */
  private readonly changedContainers = new Set<TextContainer>()
  private readonly observer = new MutationObserver((records) =>
    this.handleMutations(records),
  )
  private readonly shadowRootWatcher = new ShadowRootWatcher((root) =>
    this.addRoot(root),
  )
  // Grouping mounts long text. Without a timer in between, a page's observer
  // that undoes the mount would loop with ours and freeze the page.
  private readonly scheduleGrouping = throttle(
    () => this.writeUnobserved(() => this.groupChangedContainers()),
    GROUPING_INTERVAL_MS,
  )

  constructor(private readonly options: TextTrackerOptions) {}

  addRoot(root: Document | ShadowRoot): void {
    this.writeUnobserved(() => {
      this.observer.observe(root, OBSERVER_OPTIONS)
      this.scanSubtree(root)
      this.removeBrokenGroups()
      this.groupChangedContainers()
    })
  }

  hasGroup(group: TextGroup): boolean {
    return this.groups.has(group)
  }

  /** Handles the page's pending changes, then hides `write` from the observer. */
  writeUnobserved(write: () => void): void {
    this.handleMutations(this.observer.takeRecords())
    write()
    this.observer.takeRecords()
  }

  /** Restores every text node. */
  stop(): void {
    this.writeUnobserved(() =>
      this.groups.forEach((group) => this.removeGroup(group)),
    )
    this.observer.disconnect()
    this.shadowRootWatcher.stop()
    this.changedContainers.clear()
  }

  private handleMutations(records: MutationRecord[]): void {
    if (records.length === 0) return
    // Text writes come first: removing a group would overwrite the new text.
    this.handleTextWrites(records.map(({ target }) => target).filter(isText))
    for (const { type, target, addedNodes } of records) {
      const container = target as TextContainer
      if (type === 'attributes') this.rescanSubtree(container)
      if (type === 'childList') this.changedContainers.add(container)
      for (const node of addedNodes) {
        if (isElement(node)) this.scanSubtree(node)
      }
    }
    this.removeBrokenGroups()
    this.observer.takeRecords()
    this.scheduleGrouping()
  }

  private handleTextWrites(writtenNodes: Text[]): void {
    const outdatedGroups = new Set<TextGroup>()
    for (const node of writtenNodes) {
      this.markParentChanged(node)
      const group = this.groupsByNode.get(node)
      if (!group) continue
      // A script that maps every text node, such as a site's own script
      // converter, writes an emptied node back without meaning to clear it.
      const isWriteBack =
        node.data === '' &&
        writtenNodes.some((writtenNode) => group.displaysNode(writtenNode))
      if (isWriteBack) continue
      unregisterReplacement(node)
      outdatedGroups.add(group)
    }
    outdatedGroups.forEach((group) => this.removeGroup(group))
  }

  private markParentChanged({ parentNode }: Node): void {
    if (parentNode) this.changedContainers.add(parentNode as TextContainer)
  }

  private scanSubtree(root: TextContainer): void {
    for (const container of walkContainers(root)) {
      if (isElement(container)) {
        restoreIfCopied(container)
        this.shadowRootWatcher.addElement(container)
      }
      if (isShadowRoot(container)) {
        this.observer.observe(container, OBSERVER_OPTIONS)
      }
      this.changedContainers.add(container)
    }
  }

  private rescanSubtree(root: TextContainer): void {
    for (const group of this.groups) {
      const isExcluded =
        root.contains(group.container) &&
        !canAnnotate(group.nodes[0], this.options.uiElement)
      if (isExcluded) this.removeGroup(group)
    }
    this.scanSubtree(root)
  }

  private removeBrokenGroups(): void {
    for (const group of this.groups) {
      const isBroken =
        this.changedContainers.has(group.container) && !group.isIntact()
      if (isBroken || !isInLiveDocument(group.container)) {
        this.removeGroup(group)
      }
    }
  }

  private groupChangedContainers(): void {
    for (const container of this.changedContainers) {
      if (isInLiveDocument(container)) this.addGroups(container)
    }
    this.changedContainers.clear()
  }

  private addGroups(container: TextContainer): void {
    const runs = findChineseRuns(container).filter(
      ([firstNode]) => !this.groupsByNode.has(firstNode),
    )
    if (runs.length === 0) return
    if (!canAnnotate(runs[0][0], this.options.uiElement)) return
    const groups = runs.map((nodes) => this.createGroup(container, nodes))
    divideLongText(groups)
    groups.forEach(this.options.onGroupAdded)
  }

  private createGroup(container: TextContainer, nodes: Text[]): TextGroup {
    // A run absorbs the next one when the element between them is removed.
    for (const node of nodes) {
      const absorbedGroup = this.groupsByNode.get(node)
      if (absorbedGroup) this.removeGroup(absorbedGroup)
    }
    const group = new TextGroup(container, nodes)
    this.groups.add(group)
    nodes.forEach((node) => this.groupsByNode.set(node, group))
    return group
  }

  private removeGroup(group: TextGroup): void {
    group.restore()
    this.groups.delete(group)
    for (const node of group.nodes) {
      this.groupsByNode.delete(node)
      this.markParentChanged(node)
    }
    this.options.onGroupRemoved(group)
  }
}
