/** Opens the More tab and presses the row that starts with each of `rowTitles` in turn. */
export async function openMorePage(app, ...rowTitles) {
  await app.openTab('More');
  for (const title of rowTitles) await app.pressButton(new RegExp(`^${title}`));
}
