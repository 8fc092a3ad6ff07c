import type { CSSProperties, ReactNode } from 'react';

import type { KeptFile } from '../../../data/account';
import { openThumbnail } from './open-thumbnail.web';
import { useOpenedFile } from './use-opened-file';

const IMAGE_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  objectPosition: 'top',
};

export function ThumbnailImage({ file }: { file: KeptFile }): ReactNode {
  const { result } = useOpenedFile(file, openThumbnail);
  return result?.ok ? <img src={result.value.uri} alt="" style={IMAGE_STYLE} /> : null;
}
