export const ARCHIVE_FILE_EXTENSION = "rimebox";
export const MAX_ARCHIVE_MEGABYTES = 128;
export const MIN_PASSWORD_LENGTH = 10;

/** The record arrays of an archive's body and the kind in each, parents before their children. */
export const RECORD_KINDS = {
  freezers: "freezer",
  racks: "rack",
  boxes: "box",
  samples: "sample",
  aliquots: "aliquot",
  events: "event",
};
export const COLLECTION_NAMES = Object.keys(RECORD_KINDS);

/** How many records are read, validated, encoded or inserted at a time. */
export const RECORD_CHUNK_SIZE = 1000;
