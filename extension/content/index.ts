import { startChildFrame } from './child-frame'
import { startTopFrame } from './top-frame'

// An SVG or XML document cannot host the views.
if (document.documentElement instanceof HTMLElement) {
  if (window === window.top) startTopFrame()
  else startChildFrame()
}
