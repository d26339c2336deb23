/** Text lengths count Unicode code points, after trimming. */
export const MAX_WORDBOOK_NAME_LENGTH = 40;
export const MAX_HEADWORD_LENGTH = 200;
export const MAX_MEANING_LENGTH = 1000;
export const MAX_EXAMPLE_LENGTH = 1000;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_SOURCE_ID_LENGTH = 200;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

/** Live entries in one wordbook. Deleted entries do not count. */
export const MAX_ENTRY_COUNT = 2000;
export const MAX_MUTATIONS_PER_REQUEST = 500;
export const MAX_GRANTS_PER_REQUEST = 500;
/** Applies after decompression, and holds a full batch of maximum-length entries. */
export const MAX_BODY_BYTES = 10 * 1024 * 1024;
/** The limit on routes that need no token. */
export const MAX_PUBLIC_BODY_BYTES = 16 * 1024;

/** An appended entry's position is the highest live position (0 if none) plus this step. */
export const POSITION_STEP = 1024;
export const MAX_POSITION = 1e12;
export const MAX_VERSION = 2 ** 31 - 1;

export const MAGIC_CODE_LIFETIME_MS = 15 * 60 * 1000;
/** Counted from the token's last use. */
export const TOKEN_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000;
/** How long a token from a magic link may set a password without `currentPassword`. */
export const PASSWORD_RESET_WINDOW_MS = 60 * 60 * 1000;
