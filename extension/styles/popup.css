.popup-body {
  padding: 0 20px 12px;
}
.popup-body > * + * {
  margin-top: 14px;
}
.popup-section {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
.popup-footer {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 4px 20px var(--bottom-inset);
}
/* Fades the text that scrolls under the footer. */
.popup-footer::before {
  content: '';
  position: absolute;
  inset: auto 0 100%;
  height: 12px;
  background: linear-gradient(transparent, var(--surface));
  pointer-events: none;
}
.popup-footer:empty {
  padding-top: 0;
}

.headword-row {
  display: flex;
  align-items: flex-start;
  gap: 8px;
}
.headword-row > button {
  margin-top: 4px;
}
.reading-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 10px;
}
.word-note {
  margin-top: 4px;
}
.hsk-badge {
  flex: none;
  padding: 4px 10px;
  border-radius: 12px;
  background: color-mix(in srgb, currentcolor var(--levelTint), transparent);
  font-weight: 600;
}

.definitions {
  display: grid;
  gap: 6px;
}
.definitions ol {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
}
.definition {
  display: flex;
  align-items: baseline;
  gap: 8px;
}
.definition > span {
  flex: none;
  font-variant-numeric: tabular-nums;
}
.match-row {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px;
}
.match-row .text-button {
  display: flex;
  align-items: center;
  gap: 6px;
  margin: -4px 0;
}
.match-row .premium-lock {
  position: static;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.example {
  display: flex;
  align-items: flex-start;
  gap: 4px;
}
.example + .example {
  margin-top: 16px;
}
.example p {
  margin-top: 2px;
}
.example button {
  margin-top: -8px;
}
.example .premium-lock {
  top: 6px;
}

.word-row {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-width: 0;
  min-height: 64px;
  padding: 6px 0;
}
.split-rows > * {
  border-top: 1px solid var(--border);
}

.link-button {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 0 14px;
  border-radius: var(--radius-field);
  background: var(--tint);
  color: var(--onTint);
}
.word-actions {
  display: flex;
  gap: 8px;
}
.word-actions .button {
  padding: 8px 12px;
}
.save-button {
  flex: 1 0 auto;
}
.folder-button {
  flex: 0.2 1 auto;
  gap: 6px;
  min-width: 0;
  max-width: 52%;
}
/* The icon wraps out of view before the name is truncated. */
.folder-label {
  display: flex;
  flex-flow: row-reverse wrap;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 1lh;
  overflow: hidden;
}
.known-button {
  flex: none;
  width: 48px;
}
.known-button[aria-checked='true'] {
  background: var(--success);
  color: var(--onAccent);
}
