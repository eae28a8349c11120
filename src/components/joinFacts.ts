/** Joins the facts of a second line with middle dots, leaving out the absent ones. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
