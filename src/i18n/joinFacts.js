/** Joins the truthy texts into one line. */
export function joinFacts(facts) {
  return facts.filter(Boolean).join(' · ');
}
