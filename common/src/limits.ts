export const MAX_AMOUNT = 10_000_000_000;
export const MAX_HOLDING = 1_000_000_000_000;
export const MAX_DEPOSIT = 1_000_000_000_000;
export const MAX_EXPIRY_DAYS = 90;
export const MAX_EXTENSION_DAYS = 30;
export const MAX_NOTE_LENGTH = 200;
export const MAX_NAME_LENGTH = 100;
export const MAX_TITLE_LENGTH = 200;
export const MAX_REASON_LENGTH = 500;
export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_DISCLOSURE_LENGTH = 5000;
export const MAX_STATEMENT_ROWS = 5000;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MIN_AGE = 19;
export const CONFIRMATION_HOURS = 24;
export const SETTLEMENT_BUSINESS_DAYS = 3;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

/** Socket close codes: the token is no good, or events may have been missed. */
export const CLOSE_UNAUTHORIZED = 4401;
export const CLOSE_RESYNC = 1012;
