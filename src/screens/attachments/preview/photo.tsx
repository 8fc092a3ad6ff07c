import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { NewDocument } from '../attachments';
import { NotShown } from './not-shown';
import { DAMAGED_FILE } from './unviewable';
import { locate, useOpened } from './use-opened';
import { Zoomable } from './zoomable';

// No disk cache: a copy there would outlive signing out.
const CACHE_POLICY = 'memory';

export function PhotoView({ document }: { document: NewDocument }): ReactNode {
  const opened = useOpened(document, locate);
  const [damaged, setDamaged] = useState(false);
  if (!opened?.ok) return <NotShown failure={opened} />;
  if (damaged) return <NotShown failure={DAMAGED_FILE} />;
  return (
    <Zoomable label="Photo">
      <Image
        source={{ uri: opened.value.uri }}
        accessible
        accessibilityLabel={document.name}
        contentFit="contain"
        allowDownscaling={false}
        cachePolicy={CACHE_POLICY}
        onError={() => setDamaged(true)}
        style={StyleSheet.absoluteFill}
      />
    </Zoomable>
  );
}

export function PhotoThumbnail({ document }: { document: NewDocument }): ReactNode {
  const opened = useOpened(document, locate);
  if (!opened?.ok) return null;
  return (
    <Image
      source={{ uri: opened.value.uri }}
      accessibilityLabel=""
      contentPosition="top"
      cachePolicy={CACHE_POLICY}
      style={StyleSheet.absoluteFill}
    />
  );
}
