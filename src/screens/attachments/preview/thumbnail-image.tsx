import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { KeptFile } from '../../../data/account';
import { useColors } from '../../../ui/theme';
import { locateUnlockedPdf } from './locate-unlocked-pdf';
import { enqueueThumbnail } from './thumbnail-queue';
import { locateFile, useOpenedFile, type FileOpener } from './use-opened-file';

/** The renderer's default of 2,048 px allocates 13 MB for each page. */
const PDF_THUMBNAIL_PIXELS = 512;

/**
 * On iOS expo-image decodes a PDF's first page itself. A renderer in each tile would also silence the viewer's, since
 * only the first mounted instance receives page and error events.
 */
function needsPdfRenderer({ mime }: KeptFile): boolean {
  return mime === 'application/pdf' && Platform.OS === 'android';
}

const openThumbnail: FileOpener<{ uri: string }> = (files, file, signal) => {
  const openFile = needsPdfRenderer(file) ? locateUnlockedPdf : locateFile;
  return enqueueThumbnail(() => openFile(files, file, signal), signal);
};

export function ThumbnailImage({ file }: { file: KeptFile }): ReactNode {
  const colors = useColors();
  const { result } = useOpenedFile(file, openThumbnail);
  const [isDamaged, setIsDamaged] = useState(false);
  if (!result?.ok || isDamaged) return null;
  if (needsPdfRenderer(file)) {
    return (
      <View style={StyleSheet.absoluteFill}>
        <PdfRendererView
          source={result.value.uri}
          singlePage
          maxZoom={1}
          maxPageResolution={PDF_THUMBNAIL_PIXELS}
          onError={() => setIsDamaged(true)}
          style={{ backgroundColor: colors.neutral.fill }}
        />
      </View>
    );
  }
  return (
    <Image
      source={{ uri: result.value.uri }}
      contentPosition="top"
      enforceEarlyResizing
      // A copy in the disk cache would outlive sign-out.
      cachePolicy="memory"
      onError={() => setIsDamaged(true)}
      style={[StyleSheet.absoluteFill, styles.opaque]}
    />
  );
}

const styles = StyleSheet.create({
  // A PDF page or a PNG may be transparent.
  opaque: { backgroundColor: 'white' },
});
