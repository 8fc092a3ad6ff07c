import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

export function RestoredDraftNotice({ onStartOver }: { onStartOver?(): void }): ReactNode {
  return (
    <Notice message="Here is what you had typed. It is not saved yet.">
      {onStartOver && <Button label="Start over" onPress={onStartOver} />}
    </Notice>
  );
}
