/* The build prepends the design tokens: see scripts/extension/token-css.ts. */
@import './base.css';
@import './controls.css';
@import './surfaces.css';
@import './popup.css';
@import './page-tools.css';
@import './panel.css';
@import './utilities.css';
