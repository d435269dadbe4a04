// Custom tag names keep a page's `span` and `div` rules off these elements.

/** Displays the text of the emptied text nodes before it. */
export const WRAPPER_TAG = 'diandu-text'
/** A child of the wrapper, annotated as a unit. */
export const PART_TAG = 'diandu-part'
export const WORD_TAG = 'diandu-word'
export const CHARACTER_TAG = 'diandu-character'
/** An empty block that divides a long run of lines into separate layouts. */
export const DIVIDER_TAG = 'diandu-divider'
