import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { NewDocument } from '../../../core/documents/attachments';
import { PreviewPlaceholder } from './preview-placeholder';
import { DAMAGED_FILE } from './unviewable';
import { locateFile, useOpenedFile } from './use-opened-file';
import { Zoomable } from './zoomable';

export function PhotoView({ document }: { document: NewDocument }): ReactNode {
  const { result, retry } = useOpenedFile(document, locateFile);
  const [isDamaged, setIsDamaged] = useState(false);
  if (!result?.ok) return <PreviewPlaceholder failure={result} onRetry={retry} />;
  if (isDamaged) return <PreviewPlaceholder failure={DAMAGED_FILE} />;
  return (
    <Zoomable label="Photo">
      <Image
        source={{ uri: result.value.uri }}
        accessible
        accessibilityLabel={document.name}
        contentFit="contain"
        allowDownscaling={false}
        // A copy in the disk cache would outlive sign-out.
        cachePolicy="none"
        onError={() => setIsDamaged(true)}
        style={StyleSheet.absoluteFill}
      />
    </Zoomable>
  );
}
