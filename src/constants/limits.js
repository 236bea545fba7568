export const MAX_CONTAINER_NAME_LENGTH = 60;
export const MAX_LINE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_BARCODE_LENGTH = 256;

export const MAX_BOX_DIMENSION = 26;
export const MAX_SLOT_COUNT = 50;
export const MIN_TEMPERATURE = -200;
export const MAX_TEMPERATURE = 10;
export const MAX_VOLUME = 1_000_000;
export const MAX_VOLUME_DECIMALS = 6;

export const FREE_PLAN_LIMITS = { freezer: 1, rack: 3, box: 5, sample: 30 };

export const PAGE_SIZE = 50;
