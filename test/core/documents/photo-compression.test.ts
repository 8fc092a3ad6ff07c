import { getCompressedSize } from '../../../src/core/documents/photo-compression';

const JPEG = Uint8Array.from([0xff, 0xd8, 0xff, 0xe0]);
const PNG = Uint8Array.from([0x89, 0x50, 0x4e, 0x47]);

test.each([
  ['a landscape photo gets a long edge of 2,000 px', JPEG, [4032, 3024], [2000, 1500]],
  ['a very tall photo gets a long edge of 2,000 px', JPEG, [1000, 8000], [250, 2000]],
  ['a screenshot of one screen gets a long edge of 2,000 px', PNG, [1080, 2400], [900, 2000]],
  ['a full-page screenshot keeps 4 megapixels', PNG, [1000, 16_000], [500, 8000]],
  ['a small photo is not enlarged', JPEG, [640, 480], [640, 480]],
  ['an edge is never rounded to 0', JPEG, [9000, 1], [2000, 1]],
] as const)('%s', (_, bytes, [width, height], [expectedWidth, expectedHeight]) => {
  expect(getCompressedSize(bytes, { width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});
