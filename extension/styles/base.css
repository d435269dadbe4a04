/* An important rule inside a shadow root beats every rule of the page. */
:host {
  all: initial !important;
  display: contents !important;
  direction: ltr !important;
}
:host::before,
:host::after {
  content: none !important;
}

.top-layer {
  all: initial;
  position: fixed;
  top: 0;
  left: 0;
}

/* Lengths are in px throughout, because rem follows the page. */
.view-root {
  color: var(--foreground);
  font-family: 'Diandu Inter', system-ui, sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
h2,
h3,
strong {
  font-weight: 600;
}
ol,
ul {
  list-style: none;
}
button,
input,
select {
  min-height: var(--size-touchTarget);
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  appearance: none;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

.icon {
  display: block;
  flex: none;
  fill: currentcolor;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
@keyframes fade-in {
  from {
    opacity: 0;
  }
}
@keyframes slide-up {
  from {
    translate: 0 48px;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
