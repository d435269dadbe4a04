.hanzi {
  font-family: sans-serif;
  font-weight: 400;
}
.semibold {
  font-weight: 600;
}
.underlined {
  text-decoration: underline;
  text-underline-offset: 4px;
}
.muted {
  color: var(--muted);
}
.accent {
  color: var(--accent);
}
.danger {
  color: var(--danger);
}
.primary {
  background: var(--accent);
  color: var(--onAccent);
}
.tinted {
  background: var(--tint);
  color: var(--onTint);
}
.grow {
  flex: 1;
  min-width: 0;
}
.truncate {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
[data-text]::before {
  content: attr(data-text);
}
.scroll {
  flex: auto;
  min-height: 0;
  overflow-y: auto;
  overscroll-behavior: contain;
}
.baseline-row {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 10px;
}
