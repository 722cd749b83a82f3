export function QuickCodeOffer() {
  return null;
}
