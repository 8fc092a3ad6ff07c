import { success } from '../../src/core/result';
import { enqueueThumbnail } from '../../src/screens/attachments/preview/thumbnail-queue';

test('a thumbnail that is aborted while queued is never loaded', async () => {
  const loadedNames: string[] = [];
  const enqueue = (name: string, signal: AbortSignal) =>
    enqueueThumbnail(async () => success(loadedNames.push(name)), signal);
  const controller = new AbortController();

  const results = [enqueue('scrolled away', controller.signal), enqueue('visible', new AbortController().signal)];
  controller.abort();
  await Promise.all(results);

  expect(loadedNames).toEqual(['visible']);
});
