/**
 * Metro supplies variables afresh to a development bundle, but inlines and caches them in an
 * optimised one. That bundle therefore reads the URL from the page that the preview server sends.
 */
export function getApiUrl(): string {
  const apiUrl = __DEV__
    ? process.env.EXPO_PUBLIC_API_URL
    : document.querySelector<HTMLMetaElement>('meta[name="api-url"]')?.content;
  if (!apiUrl) throw new Error('The API URL is not set. Use `npm run dev` or `npm run preview`.');
  return apiUrl;
}
