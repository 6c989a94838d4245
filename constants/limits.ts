/** Text lengths count Unicode code points. */
export const MAX_NAME_LENGTH = 100;
export const MAX_SHORT_TEXT_LENGTH = 300;
export const MAX_LONG_TEXT_LENGTH = 20_000;
/** The E.164 maximum. It also rejects two numbers written in one field. */
export const MAX_PHONE_DIGIT_COUNT = 15;

export const MAX_QUANTITY = '999999.999';
export const MAX_UNIT_PRICE = 999_999_999;
export const MAX_ORDER_TOTAL = 99_999_999_999;
export const MAX_ORDER_LINE_COUNT = 200;

export const MAX_DAY_COUNT_SETTING = 365;

const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_DOCUMENT_COUNT = 10;
export const MAX_DOCUMENT_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 50_000;
export const MAX_IMPORT_COLUMN_COUNT = 500;
export const MAX_BACKUP_MEGABYTES = 500;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE;

/** The number of rows that a long list loads first. */
export const PAGE_SIZE = 50;
