/** Text lengths are in Unicode code points, as `countCharacters` and PostgreSQL count them. */
export const USERNAME_MIN_LENGTH = 3;
export const USERNAME_MAX_LENGTH = 20;
export const NAME_MAX_LENGTH = 80;
export const DESCRIPTION_MAX_LENGTH = 500;
export const LABEL_MAX_LENGTH = 80;
export const LABEL_MAX_COUNT = 5;
export const MESSAGE_MAX_LENGTH = 2000;
export const CAPTION_MAX_LENGTH = 500;
export const POST_MAX_LENGTH = 5000;
export const SEARCH_QUERY_MAX_LENGTH = 100;

export const IMAGE_MAX_BYTES = 10 * 1024 * 1024;
export const IMAGE_MAX_PIXELS = 100_000_000;
export const IMAGE_MAX_EDGE = 1600;
export const THUMBNAIL_MAX_EDGE = 720;

export const PAGE_DEFAULT_SIZE = 30;
export const PAGE_MAX_SIZE = 100;

export const SUGGESTION_RADIUS_KM = 5;
export const DISCOVER_RADIUS_KM = 25;

export const REQUEST_TIMEOUT_MS = 15_000;
