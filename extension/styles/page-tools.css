.prestudy-header {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: var(--size-touchTarget);
  margin-top: -8px;
  padding: 0 20px;
}
.prestudy-summary {
  display: grid;
  gap: 10px;
  padding: 0 20px 8px;
}
.level-bar {
  display: flex;
  gap: 2px;
  height: 8px;
  overflow: hidden;
  border-radius: 4px;
}
.prestudy-list {
  padding-bottom: env(safe-area-inset-bottom);
}
.prestudy-list li {
  display: flex;
  align-items: center;
  padding: 0 10px 0 20px;
}
.prestudy-list li + li {
  border-top: 1px solid var(--border);
}
.occurrence-count {
  flex: none;
  min-width: 32px;
  text-align: end;
}

.read-aloud-bar {
  inset: auto 8px var(--bottom-inset);
  display: flex;
  align-items: center;
  max-width: 480px;
  margin: 0 auto;
  padding: 8px 2px 10px;
  overflow: hidden;
  border-radius: 20px;
  pointer-events: auto;
  animation: slide-up 0.16s ease-out;
}
.read-aloud-bar .chip {
  padding: 0 10px;
}
progress {
  position: absolute;
  bottom: 0;
  left: 0;
  width: 100%;
  height: 3px;
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--fill);
}
progress::-webkit-progress-value {
  background: var(--accent);
}
