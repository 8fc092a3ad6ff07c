import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import { isLockedPdf } from '../../../core/documents/pdf-lock';
import { Text } from '../../../ui/text';
import { SPACE, useColors } from '../../../ui/theme';
import type { NewDocument } from '../attachments';
import { NotShown } from './not-shown';
import { DAMAGED_FILE, LOCKED_PDF } from './unviewable';
import { useOpened, type Opener } from './use-opened';
import { MAX_ZOOM } from './zoom-bar';

// Android's renderer throws a SecurityException at a locked file. The library does not catch it, and the app would close.
const locateUnlocked: Opener<{ uri: string }> = async (files, file) => {
  const bytes = await files.read(file);
  if (!bytes.ok) return bytes;
  return (await isLockedPdf(bytes.value)) ? LOCKED_PDF : files.locate(file);
};

/** The system's renderer draws only the pages in view, and zooms by pinch and double tap. */
export function PdfView({ document }: { document: NewDocument }): ReactNode {
  const colors = useColors();
  const opened = useOpened(document, locateUnlocked);
  const [damaged, setDamaged] = useState(false);
  const [position, setPosition] = useState('');
  if (!opened?.ok) return <NotShown failure={opened} />;
  if (damaged) return <NotShown failure={DAMAGED_FILE} />;
  return (
    <>
      <PdfRendererView
        source={opened.value.uri}
        maxZoom={MAX_ZOOM}
        onPageChange={(index, pageCount) => setPosition(`Page ${index + 1} of ${pageCount}. `)}
        onError={() => setDamaged(true)}
        style={{ backgroundColor: colors.neutral.fill }}
      />
      <Text variant="secondary" center style={[styles.caption, { backgroundColor: colors.surface }]}>
        {position}Pinch or double-tap to zoom.
      </Text>
    </>
  );
}

export function PdfThumbnail({ document }: { document: NewDocument }): ReactNode {
  const opened = useOpened(document, locateUnlocked);
  const [damaged, setDamaged] = useState(false);
  if (!opened?.ok || damaged) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <PdfRendererView source={opened.value.uri} singlePage maxZoom={1} onError={() => setDamaged(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { padding: SPACE.sm },
});
