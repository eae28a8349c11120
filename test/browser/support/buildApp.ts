import { buildPreview } from '../../../dev/launcher/preview';

/** `SKIP_BUILD=1 npx playwright test` reuses the last build, for when only tests have changed. */
export default async function buildApp() {
  if (!process.env.SKIP_BUILD) await buildPreview();
}
