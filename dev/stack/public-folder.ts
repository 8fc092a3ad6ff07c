import { cp } from 'node:fs/promises';

import { copyPdfViewerFiles } from '../../scripts/build/pdf-viewer-files';
import { fromRoot } from '../../scripts/shell/paths';

/** Expo serves static files only from inside a project, so the dev project gets a copy of the app's. */
export async function fillDevPublicFolder(): Promise<void> {
  await cp(fromRoot('public'), fromRoot('dev/public'), { recursive: true });
  await copyPdfViewerFiles(fromRoot('dev/public'));
}
