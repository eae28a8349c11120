const LONE_SURROGATES = /[\ud800-\udfff]/gu;

/** Cuts `text` to `maxLength` and removes what a text field refuses. Blank text is null. */
export function toStorableText(text: string, maxLength: number): string | null {
  const storable = text.slice(0, maxLength).replace(LONE_SURROGATES, '').replaceAll('\0', '');
  return storable.trim() === '' ? null : storable;
}
