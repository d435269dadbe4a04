// Lengths are in UTF-16 code units. The content script stays within these
// limits, and its host drops any message that exceeds them.

export const MAX_MESSAGE_LENGTH = 256_000
export const MAX_MESSAGES_PER_SECOND = 60

export const MAX_URL_LENGTH = 4_096
export const MAX_LOOKUP_TEXT_LENGTH = 1_000
export const MAX_CONTEXT_SENTENCE_LENGTH = 300
export const MAX_SELECTED_HAN_COUNT = 16

/** The combined length of the texts in one `annotate` message. */
export const MAX_ANNOTATION_BATCH_LENGTH = 2_000

/** The length of one `content` or `article` part. */
export const MAX_PART_LENGTH = 40_000
export const MAX_CONTENT_LENGTH = 1_000_000

/** The length of an article's HTML. A longer one is reported as `noArticle`. */
export const MAX_ARTICLE_LENGTH = 4_000_000
export const MAX_TITLE_LENGTH = 300
export const MAX_LANGUAGE_TAG_LENGTH = 35
