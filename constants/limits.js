export const MAX_TEXT_LENGTH = 4000;
export const SORT_BATCH_SIZE = 20;
export const SORT_RETRY_MINUTES = [1, 5, 30];

export const TRASH_DAYS = 30;
export const UNDO_DEPTH = 20;

export const MAX_CAPSULE_PHOTOS = 50;
export const MAX_NOTE_LENGTH = 500;
export const MAX_ALBUM_NAME_LENGTH = 60;
export const MAX_CAPTION_LENGTH = 80;

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;
export const PIN_TRIES = 5;
export const FIRST_LOCKOUT_SECONDS = 60;
export const VAULT_IDLE_MINUTES = 2;
