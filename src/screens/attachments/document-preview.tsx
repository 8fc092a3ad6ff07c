import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useColors } from '../../ui/theme';
import type { NewDocument } from '../../core/documents/attachments';
import { PdfView } from './preview/pdf';
import { PhotoView } from './preview/photo';

interface DocumentPreviewProps {
  document: NewDocument;
  /** Without it, the preview fills its parent. */
  height?: number;
}

/** A photo or a whole PDF, to scroll and zoom. */
export function DocumentPreview({ document, height }: DocumentPreviewProps): ReactNode {
  const colors = useColors();
  const Content = document.mime === 'application/pdf' ? PdfView : PhotoView;
  const paint = { backgroundColor: colors.neutral.fill, borderColor: colors.hairline };
  return (
    <View style={[paint, height === undefined ? styles.filling : [styles.inline, { height }]]}>
      <Content key={document.id} document={document} />
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  inline: { overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.control },
});
