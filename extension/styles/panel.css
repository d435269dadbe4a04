/* A popover takes the content's size; on an iPhone the panel fills a sheet. */
.panel-page .view-root {
  min-width: 320px;
  min-height: 100vh;
  background: var(--grouped);
}
.panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: var(--size-maxContentWidth);
  margin: 0 auto;
  padding: var(--size-sidePadding);
}
.panel .toast-host {
  position: fixed;
}
.panel .premium-lock {
  top: 5px;
  right: 7px;
}
.panel .message-state {
  padding-block: 16px;
}
.panel-hint {
  text-wrap: balance;
  padding: 0 4px;
  text-align: center;
}
.card {
  border-radius: var(--radius-card);
  background: var(--surface);
}

.site-row {
  min-height: 68px;
}
.switch {
  flex: none;
  width: 51px;
  padding: 2px;
  border-radius: 16px;
  background: var(--track);
}
.switch::before {
  content: '';
  display: block;
  width: 27px;
  height: 27px;
  border-radius: 50%;
  background: white;
  transition: translate 0.16s;
}
[aria-checked='true'] > .switch {
  background: var(--accent);
}
[aria-checked='true'] > .switch::before {
  translate: 20px;
}

.toggles {
  display: flex;
  gap: 6px;
  padding: 8px;
}
.toggle {
  flex: 1;
  padding: 10px 2px;
  border-radius: var(--radius-field);
  color: var(--muted);
  font-weight: 600;
  text-align: center;
}
.toggle[aria-checked='true'] {
  background: var(--tint);
  color: var(--onTint);
}
.toggle-glyph {
  display: grid;
  height: 32px;
  font-weight: 400;
  place-content: center;
}
.script-row {
  gap: 6px;
  border-top: 1px solid var(--border);
}
.script-row select {
  text-align-last: right;
}
.script-row .icon {
  color: var(--muted);
}

.page-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.page-actions .button {
  flex: auto;
  min-height: var(--size-row);
  padding: 8px 12px;
}
.page-actions .button > .icon {
  color: var(--accent);
}
