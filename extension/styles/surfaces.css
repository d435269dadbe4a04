.overlay {
  --bottom-inset: max(env(safe-area-inset-bottom), 16px);
  position: fixed;
  overflow: clip;
  transform-origin: 0 0;
  pointer-events: none;
}
.overlay > * {
  position: absolute;
}

.sheet {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  background: var(--surface);
  pointer-events: auto;
}
.sheet-bottom {
  inset: auto 0 0;
  max-width: var(--size-maxContentWidth);
  max-height: 96%;
  margin: 0 auto;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  box-shadow: var(--sheetShadow);
  animation: slide-up 0.16s ease-out;
}
.sheet-bottom[data-dragging='false'] {
  transition: height 0.2s ease-out;
}
.sheet-card,
.toast,
.read-aloud-bar {
  border: 1px solid var(--border);
  border-radius: var(--radius-sheet);
  background: var(--surface);
  box-shadow: var(--floatingShadow);
}
.sheet-card {
  --bottom-inset: 16px;
}

.sheet-handle {
  flex: none;
  min-height: 24px;
  touch-action: none;
}
.sheet-handle::after {
  content: '';
  position: absolute;
  inset: 8px calc(50% - 18px) auto;
  height: 4px;
  border-radius: 2px;
  background: var(--track);
}
/* Extends the touch target to 44 px, between the header's controls. */
.sheet-handle::before {
  content: '';
  position: absolute;
  inset: 0 38% -20px;
}

.modal,
.scrim {
  position: absolute;
  inset: 0;
  pointer-events: auto;
}
.modal {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 24px;
}
.scrim {
  background: var(--scrim);
  opacity: 0.45;
  touch-action: none;
  animation: fade-in 0.16s;
}
.modal-surface {
  position: relative;
  width: 100%;
  max-width: 384px;
  max-height: 100%;
  padding: 20px;
  overflow-y: auto;
  border-radius: var(--radius-sheet);
  outline: none;
  background: var(--surface);
  overscroll-behavior: contain;
}
.modal h2 {
  margin-bottom: 10px;
}
.modal-menu .modal-surface {
  padding: 20px 4px var(--bottom-inset);
}
.modal-menu h2 {
  padding: 0 var(--size-sidePadding);
}
[data-tablet='false'] .modal-menu {
  align-items: flex-end;
  padding: 48px 0 0;
}
[data-tablet='false'] .modal-menu .modal-surface {
  max-width: var(--size-maxContentWidth);
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  animation: slide-up 0.16s ease-out;
}
.dialog-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 20px;
}
.dialog-actions > * {
  flex: auto;
}

.toast-host {
  inset: calc(env(safe-area-inset-top) + 8px) 16px auto;
  display: flex;
  justify-content: center;
  pointer-events: none;
}
.toast {
  display: flex;
  align-items: center;
  gap: 10px;
  max-width: 448px;
  padding: 12px 16px;
  border-radius: var(--radius-card);
  animation: fade-in 0.16s;
}
.toast-success .icon {
  color: var(--success);
}
.toast-error .icon {
  color: var(--danger);
}
