import { test } from '@playwright/test';
import { readFile, writeFile } from 'node:fs/promises';

/** Presses "Export data" in Settings, and returns the downloaded bytes. */
export async function downloadExport(app, page) {
  const download = page.waitForEvent('download');
  await app.pressButton(/^Export data/);
  return readFile(await (await download).path());
}

/** Picks a file on the restore screen. `content` is text or a Buffer. */
export async function chooseFile(
  app,
  page,
  content,
  name = 'footing-export-2027-01-08.json'
) {
  const filePath = test.info().outputPath(name);
  await writeFile(filePath, content);
  const chooser = page.waitForEvent('filechooser');
  await app.pressButton(/ file$/);
  await (await chooser).setFiles(filePath);
}
