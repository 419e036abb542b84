// Written by hand because the entry point of exifreader imports Node modules, which Metro cannot bundle.

const UPRIGHT_ORIENTATION = 1;
const START_OF_IMAGE_MARKER = 0xffd8;
const START_OF_SCAN_MARKER = 0xffda;
const APP1_MARKER = 0xffe1;
/** "Exif" in ASCII. */
const EXIF_SIGNATURE = 0x45786966;
/** The segment's marker, length, signature and two zero bytes. */
const EXIF_HEADER_BYTES = 10;
const LITTLE_ENDIAN_MARK = 0x4949;
const DIRECTORY_ENTRY_BYTES = 12;
const ORIENTATION_TAG = 0x0112;

/** Returns the offset of the TIFF header inside the EXIF segment. */
function findTiffOffset(jpeg: DataView): number | null {
  let offset = 2;
  while (jpeg.getUint16(offset) !== START_OF_SCAN_MARKER) {
    if (jpeg.getUint16(offset) === APP1_MARKER && jpeg.getUint32(offset + 4) === EXIF_SIGNATURE) {
      return offset + EXIF_HEADER_BYTES;
    }
    offset += 2 + jpeg.getUint16(offset + 2);
  }
  return null;
}

function findOrientationTag(tiff: DataView): number | null {
  const isLittleEndian = tiff.getUint16(0) === LITTLE_ENDIAN_MARK;
  const directoryOffset = tiff.getUint32(4, isLittleEndian);
  const entryCount = tiff.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * DIRECTORY_ENTRY_BYTES;
    if (tiff.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return tiff.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return null;
}

/** Returns a JPEG's EXIF orientation, and 1 (upright) for other formats and for missing or truncated metadata. */
export function parseExifOrientation(buffer: ArrayBuffer): number {
  const file = new DataView(buffer);
  try {
    const tiffOffset = file.getUint16(0) === START_OF_IMAGE_MARKER ? findTiffOffset(file) : null;
    const orientation =
      tiffOffset === null ? null : findOrientationTag(new DataView(buffer, tiffOffset));
    return orientation ?? UPRIGHT_ORIENTATION;
  } catch (error) {
    if (error instanceof RangeError) {
      return UPRIGHT_ORIENTATION;
    }
    throw error;
  }
}
