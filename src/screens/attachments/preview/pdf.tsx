import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import { Text } from '../../../ui/text';
import { SPACE, useColors } from '../../../ui/theme';
import type { NewDocument } from '../../../core/documents/attachments';
import { locateUnlockedPdf } from './locate-unlocked-pdf';
import { PreviewPlaceholder } from './preview-placeholder';
import { DAMAGED_FILE } from './unviewable';
import { useOpenedFile } from './use-opened-file';
import { MAX_ZOOM } from './zoom-bar';

/** The system's renderer draws only the visible pages, and zooms by pinch and double tap. */
export function PdfView({ document }: { document: NewDocument }): ReactNode {
  const colors = useColors();
  const { result, retry } = useOpenedFile(document, locateUnlockedPdf);
  const [isDamaged, setIsDamaged] = useState(false);
  const [pageLabel, setPageLabel] = useState('');
  if (!result?.ok) return <PreviewPlaceholder failure={result} onRetry={retry} />;
  if (isDamaged) return <PreviewPlaceholder failure={DAMAGED_FILE} />;
  return (
    <>
      <PdfRendererView
        source={result.value.uri}
        maxZoom={MAX_ZOOM}
        onPageChange={(pageIndex, pageCount) => setPageLabel(`Page ${pageIndex + 1} of ${pageCount}. `)}
        onError={() => setIsDamaged(true)}
        style={{ backgroundColor: colors.neutral.fill }}
      />
      <Text variant="secondary" center style={[styles.caption, { backgroundColor: colors.surface }]}>
        {pageLabel}Pinch or double-tap to zoom.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { padding: SPACE.sm },
});
