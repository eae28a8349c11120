const EXTENSIONS_BY_MIME_TYPE: Readonly<Record<string, string>> = {
  'application/pdf': 'pdf',
  'image/gif': 'gif',
  'image/heic': 'heic',
  'image/heif': 'heif',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
};

export const ACCEPTED_MIME_TYPES = Object.keys(EXTENSIONS_BY_MIME_TYPE);

export function getFileExtension(mimeType: string): string {
  const extension = EXTENSIONS_BY_MIME_TYPE[mimeType];
  if (!extension) throw new RangeError(`mimeType must be an accepted type, got "${mimeType}"`);
  return extension;
}

export function isImageType(mimeType: string): boolean {
  return mimeType.startsWith('image/');
}
