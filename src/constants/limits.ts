export const PHOTO_OPTIONS = { maxEdge: 1600, quality: 0.7, format: 'jpeg' } as const;
export const LOGO_OPTIONS = { maxEdge: 400, quality: 1, format: 'png' } as const;
export const MAX_PHOTOS_PER_PICK = 20;

export const MAX_NAME_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_SHORT_TEXT_LENGTH = 60;
export const MAX_REASON_LENGTH = 1000;
/** Every keystroke stores the whole inspection, so its size sets the cost of typing. */
export const MAX_NOTE_LENGTH = 10_000;

export const FREE_INSPECTION_LIMIT = 3;
