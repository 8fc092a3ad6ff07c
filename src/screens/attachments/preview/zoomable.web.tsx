import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ZoomFrame } from './zoom-frame.web';

export function Zoomable({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <ZoomFrame label={label}>
      {({ zoom }) => <View style={{ width: `${zoom * 100}%`, height: `${zoom * 100}%` }}>{children}</View>}
    </ZoomFrame>
  );
}
