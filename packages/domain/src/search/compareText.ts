/** Replaces `localeCompare`, for which Hermes creates a native collator on every call. */
export const compareText = new Intl.Collator().compare;
