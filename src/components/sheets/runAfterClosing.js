const MODAL_DISMISSAL_DELAY_MS = 150;

/** iOS can neither close a modal beneath a system sheet nor present one while a modal closes. */
export function runAfterClosing(closeSheet, openSystemSheet) {
  closeSheet();
  setTimeout(openSystemSheet, MODAL_DISMISSAL_DELAY_MS);
}
