/** Joins short texts into one line, leaving out the absent ones. */
export function joinFacts(facts) {
  return facts.filter(Boolean).join(' · ');
}
