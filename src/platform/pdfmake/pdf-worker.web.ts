// The entry point of a Web Worker. Each request carries pdfmake content and the port on which to reply.
import type { Content } from 'pdfmake/interfaces';

import { renderContent } from './render-content.web';

export type RenderReply = { pdf: Uint8Array } | { error: string };

self.addEventListener('message', async ({ data: content, ports: [replyPort] }: MessageEvent<Content>) => {
  try {
    replyPort?.postMessage({ pdf: await renderContent(content) } satisfies RenderReply);
  } catch (error) {
    replyPort?.postMessage({ error: String(error) } satisfies RenderReply);
  }
});
