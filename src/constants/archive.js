export const ARCHIVE_FILE_EXTENSION = "rimebox";
export const MAX_ARCHIVE_MEGABYTES = 128;
export const MIN_PASSWORD_LENGTH = 10;

/** The record arrays of an archive's body, parents before their children. */
export const COLLECTION_NAMES = ["freezers", "racks", "boxes", "samples", "aliquots", "events"];

/** How many records are read, validated, encoded or inserted at a time. */
export const RECORD_CHUNK_SIZE = 2000;
