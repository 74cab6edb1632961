/** Desktop browsers have no share sheet, so this shows the text that a phone would share. */
export function showSharedText(text: string): Promise<void> {
  window.alert(text);
  return Promise.resolve();
}
