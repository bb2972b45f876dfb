export const ZIP_MIME_TYPE = 'application/zip';

export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;

// The fixed part of each record, without its name, extra field or comment.
export const LOCAL_HEADER_BYTE_COUNT = 30;
export const DATA_DESCRIPTOR_BYTE_COUNT = 16;
export const DIRECTORY_RECORD_BYTE_COUNT = 46;
export const END_RECORD_BYTE_COUNT = 22;
