button {
  position: relative;
  cursor: pointer;
  touch-action: manipulation;
  -webkit-user-select: none;
  user-select: none;
}
button:active {
  opacity: 0.6;
}
button:disabled {
  cursor: default;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 50px;
  padding: 8px 20px;
  border-radius: var(--radius-card);
  background: var(--fill);
  font-weight: 600;
  text-align: center;
}
.text-button {
  color: var(--accent);
  font-weight: 600;
}
.icon-button {
  display: grid;
  flex: none;
  width: var(--size-touchTarget);
  border-radius: 50%;
  place-items: center;
}
.icon-button:disabled {
  opacity: 0.35;
}

.chip {
  min-width: var(--size-touchTarget);
  min-height: 36px;
  padding: 0 14px;
  border-radius: 18px;
  background: var(--fill);
  text-align: center;
}
/* Extends the touch target to 44 px. */
.chip::before {
  content: '';
  position: absolute;
  inset: -4px 0;
}
.chip[aria-checked='true'] {
  background: var(--foreground);
  color: var(--surface);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: var(--size-row);
  padding: 6px var(--size-sidePadding);
}
.row[aria-checked='false'] > .icon {
  color: var(--muted);
}
.row[aria-checked='true'] > .icon {
  color: var(--accent);
}

.icon-tile,
.message-icon {
  display: grid;
  flex: none;
  background: var(--tint);
  color: var(--accent);
  place-items: center;
}
.icon-tile {
  width: 40px;
  height: 40px;
  border-radius: var(--radius-field);
}
.premium-lock {
  position: absolute;
  top: 0;
  right: 0;
  padding: 3px;
  border-radius: 50%;
  background: var(--surface);
  color: var(--muted);
}

.text-field {
  display: block;
  width: 100%;
  margin: 6px 0;
  padding: 0 12px;
  border-radius: var(--radius-field);
  background: var(--fill);
  color: var(--foreground);
  font-weight: 400;
}
.text-field[aria-invalid='true'] {
  outline: 2px solid var(--danger);
  outline-offset: -2px;
}

.spinner,
[aria-busy='true']::after {
  width: 22px;
  height: 22px;
  border: 2.5px solid;
  border-right-color: transparent;
  border-radius: 50%;
  /* The delay hides the spinner of an action that finishes quickly. */
  animation:
    spin 0.8s linear infinite,
    fade-in 0.1s 0.25s backwards;
}
[aria-busy='true']::after {
  content: '';
  position: absolute;
  inset: 0;
  margin: auto;
}
[aria-busy='true'] {
  -webkit-text-fill-color: transparent;
  transition: -webkit-text-fill-color 0.1s 0.25s;
}
[aria-busy='true'] > * {
  opacity: 0;
  transition: opacity 0.1s 0.25s;
}

.message-state {
  display: flex;
  flex: auto;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 8px 24px 16px;
  text-align: center;
}
/* Centers the content, and unlike justify-content lets all of it scroll. */
.message-state::before,
.message-state::after {
  content: '';
  margin: auto;
}
.message-state p {
  max-width: 288px;
}
.message-state .button {
  flex: none;
  margin-top: 8px;
}
.message-icon {
  width: 80px;
  height: 80px;
  margin-bottom: 4px;
  border-radius: 50%;
}
