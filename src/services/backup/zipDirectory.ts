/**
 * Reads the central directory of a ZIP file; offsets follow PKWARE's APPNOTE, section 4.3.
 * fflate's streaming `Unzip` ignores the directory: it ends a stored entry at the first bytes that
 * look like a signature, which a JPEG can contain, and `unzipSync` needs the file in memory.
 */
import { strFromU8 } from 'fflate';

import type { FileReadHandle } from '../../adapters/fileStore';
import { BackupError } from '../../domain/backup/backupError';
import { assertEntrySize } from '../../domain/backup/backupFormat';

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, byteCount: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
type RecordType = typeof LOCAL_HEADER;

const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field of this value means that the ZIP64 extra field holds the real one. */
const ZIP64_PLACEHOLDER = 0xffffffff;

export interface ZipEntry {
  path: string;
  compressionMethod: number;
  crc32: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

/** Reads exactly `length` bytes. */
export async function readRange(
  handle: FileReadHandle,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const bytes = offset + length <= handle.byteCount ? await handle.readBytes(offset, length) : null;
  if (bytes?.length === length) return bytes;
  throw new BackupError('damaged', `The file has no ${length} bytes at offset ${offset}`);
}

async function readView(handle: FileReadHandle, offset: number, length: number): Promise<DataView> {
  const bytes = await readRange(handle, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function sliceView(view: DataView, offset: number, length: number): DataView {
  if (offset + length > view.byteLength) {
    throw new BackupError('damaged', `A ZIP record has no ${length} bytes at offset ${offset}`);
  }
  return new DataView(view.buffer, view.byteOffset + offset, length);
}

function getUint64(view: DataView, offset: number): number {
  const field = sliceView(view, offset, 8);
  return field.getUint32(0, true) + field.getUint32(4, true) * 2 ** 32;
}

function hasRecord(view: DataView, offset: number, { signature, byteCount }: RecordType): boolean {
  const isInside = offset >= 0 && offset + byteCount <= view.byteLength;
  return isInside && view.getUint32(offset, true) === signature;
}

function getRecord(view: DataView, offset: number, type: RecordType): DataView {
  if (hasRecord(view, offset, type)) return sliceView(view, offset, type.byteCount);
  throw new BackupError('damaged', `Expected the ZIP signature 0x${type.signature.toString(16)}`);
}

async function readRecord(handle: FileReadHandle, offset: number, type: RecordType) {
  return getRecord(await readView(handle, offset, type.byteCount), 0, type);
}

async function locateDirectory(handle: FileReadHandle) {
  if (handle.byteCount === 0) throw new BackupError('damaged', 'The file is empty');
  const maxTailLength = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTES;
  const tailLength = Math.min(handle.byteCount, maxTailLength);
  const tail = await readView(handle, handle.byteCount - tailLength, tailLength);
  let endOffset = tailLength - END_RECORD.byteCount;
  while (endOffset >= 0 && !hasRecord(tail, endOffset, END_RECORD)) endOffset--;

  if (endOffset < 0) {
    const head = await readView(handle, 0, Math.min(handle.byteCount, LOCAL_HEADER.byteCount));
    const problem = hasRecord(head, 0, LOCAL_HEADER) ? 'damaged' : 'notBackup';
    throw new BackupError(problem, 'The file has no end of central directory record');
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    const record = await readRecord(handle, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD);
    return { byteCount: getUint64(record, 40), offset: getUint64(record, 48) };
  }
  const record = getRecord(tail, endOffset, END_RECORD);
  return { byteCount: record.getUint32(12, true), offset: record.getUint32(16, true) };
}

function findZip64Field(extraFields: DataView): DataView {
  for (let offset = 0; ;) {
    const fieldHeader = sliceView(extraFields, offset, 4);
    const field = sliceView(extraFields, offset + 4, fieldHeader.getUint16(2, true));
    if (fieldHeader.getUint16(0, true) === ZIP64_EXTRA_FIELD_ID) return field;
    offset += 4 + field.byteLength;
  }
}

function parseEntry(header: DataView, name: DataView, extraFields: DataView): ZipEntry {
  const entry = {
    // Every path of the format is ASCII, so Latin-1 decodes it.
    path: strFromU8(new Uint8Array(name.buffer, name.byteOffset, name.byteLength), true),
    compressionMethod: header.getUint16(10, true),
    crc32: header.getUint32(16, true),
    compressedByteCount: header.getUint32(20, true),
    byteCount: header.getUint32(24, true),
    headerOffset: header.getUint32(42, true),
  };
  const zip64Keys = (['byteCount', 'compressedByteCount', 'headerOffset'] as const).filter(
    (key) => entry[key] === ZIP64_PLACEHOLDER,
  );
  for (const [index, key] of zip64Keys.entries()) {
    entry[key] = getUint64(findZip64Field(extraFields), index * 8);
  }
  return entry;
}

/** Returns the entries by path. */
export async function readZipDirectory(handle: FileReadHandle): Promise<Map<string, ZipEntry>> {
  const location = await locateDirectory(handle);
  if (location.offset + location.byteCount > handle.byteCount) {
    throw new BackupError('damaged', `The directory at ${location.offset} ends past the file`);
  }
  assertEntrySize('The central directory', location.byteCount);
  const directory = await readView(handle, location.offset, location.byteCount);

  const entries = new Map<string, ZipEntry>();
  for (let offset = 0; offset < directory.byteLength;) {
    const header = getRecord(directory, offset, DIRECTORY_HEADER);
    offset += header.byteLength;
    const name = sliceView(directory, offset, header.getUint16(28, true));
    offset += name.byteLength;
    const extraFields = sliceView(directory, offset, header.getUint16(30, true));
    const commentLength = header.getUint16(32, true);
    offset += extraFields.byteLength + commentLength;

    const entry = parseEntry(header, name, extraFields);
    entries.set(entry.path, entry);
  }
  return entries;
}

export async function readContentOffset(handle: FileReadHandle, entry: ZipEntry): Promise<number> {
  const header = await readRecord(handle, entry.headerOffset, LOCAL_HEADER);
  const nameLength = header.getUint16(26, true);
  const extraFieldsLength = header.getUint16(28, true);
  return entry.headerOffset + header.byteLength + nameLength + extraFieldsLength;
}
