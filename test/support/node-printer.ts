import { JSDOM } from 'jsdom';

import type { Job, MadeFile } from '../../src/core/report/job';
import { failure, success } from '../../src/core/result';
import { convertHtml } from '../../src/platform/pdfmake/convert-html.web';
import { renderContent } from '../../src/platform/pdfmake/render-content.web';

/** The browser's printer without its worker. `window` is defined only while the HTML is parsed. */
function renderPdfInNode(html: string) {
  Object.assign(globalThis, { window: new JSDOM().window });
  try {
    return renderContent(convertHtml(html));
  } finally {
    Reflect.deleteProperty(globalThis, 'window');
  }
}

/** A device that is offline and holds these files, by document id. */
export function aJob(files: Record<string, Uint8Array> = {}, overrides: Partial<Job> = {}): Job {
  return {
    progress: async () => {},
    readFile: async ({ id }) => (files[id] ? success(files[id]) : failure('offline', 'You are offline.')),
    renderPdf: renderPdfInNode,
    ...overrides,
  };
}

export function collectFiles() {
  const files: MadeFile[] = [];
  return { files, sink: async (file: MadeFile) => void files.push(file) };
}
