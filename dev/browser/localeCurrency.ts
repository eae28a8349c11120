// Intl has no currency for a region, so this stand-in knows only a few.
const CURRENCY_BY_REGION: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  DE: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  IE: 'EUR',
  IN: 'INR',
  JP: 'JPY',
  US: 'USD',
};

export function getLocaleCurrency(): string | null {
  const region = /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? '';
  return CURRENCY_BY_REGION[region] ?? null;
}
