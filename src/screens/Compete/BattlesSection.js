export function BattlesSection() {
  return null;
}
