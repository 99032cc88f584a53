/** From Settings, picks a file with this text to import. */
export async function pickExport(app, text, name = 'export.csv') {
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap('Import from another app');
  await (await choosing).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
