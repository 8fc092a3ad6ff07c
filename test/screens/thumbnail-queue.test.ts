import { success } from '../../src/core/result';
import { enqueueThumbnail } from '../../src/screens/attachments/preview/thumbnail-queue';

test('a thumbnail that is aborted while queued is never loaded', async () => {
  const loadedNames: string[] = [];
  const enqueueLoad = (name: string, signal: AbortSignal) =>
    enqueueThumbnail(async () => success(loadedNames.push(name)), signal);
  const controller = new AbortController();

  const results = [
    enqueueLoad('scrolled away', controller.signal),
    enqueueLoad('visible', new AbortController().signal),
  ];
  controller.abort();
  await Promise.all(results);

  expect(loadedNames).toEqual(['visible']);
});
