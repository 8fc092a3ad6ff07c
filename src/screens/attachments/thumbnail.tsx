import FileText from 'lucide-react-native/icons/file-text';
import Picture from 'lucide-react-native/icons/image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { SPACE, useColors } from '../../ui/theme';
import type { NewDocument } from './attachments';
import { PdfThumbnail } from './preview/pdf';
import { PhotoThumbnail } from './preview/photo';

/** A larger file is not worth fetching and drawing just for its corner. */
const MAX_THUMBNAIL_BYTES = 8 * 1024 * 1024;
/** A list hands a tile a new document as it scrolls. One that flies past is never fetched. */
const SETTLING_MS = 120;

interface ThumbnailProps {
  document: NewDocument;
  /** The side of a square. Without it, the thumbnail is as wide as its parent. */
  size?: number;
}

/** Decoration beside a document's name. An icon stands in until the picture arrives, or if it cannot. */
export function Thumbnail({ document, size }: ThumbnailProps): ReactNode {
  const colors = useColors();
  const [settledId, setSettledId] = useState(document.id);
  useEffect(() => {
    if (settledId === document.id) return undefined;
    const timer = setTimeout(() => setSettledId(document.id), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [document.id, settledId]);

  const isPdf = document.mime === 'application/pdf';
  const Content = isPdf ? PdfThumbnail : PhotoThumbnail;
  const shape = size === undefined ? styles.wide : [styles.square, { width: size, height: size }];
  const paint = { backgroundColor: colors.neutral.fill, borderColor: colors.hairline };
  return (
    <View aria-hidden style={[styles.frame, shape, paint]}>
      <Icon glyph={isPdf ? FileText : Picture} size={28} />
      {settledId === document.id && document.sizeBytes <= MAX_THUMBNAIL_BYTES && <Content document={document} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
  wide: { width: '100%', aspectRatio: 4 / 3, borderBottomWidth: 1 },
  square: { borderWidth: 1, borderRadius: SPACE.sm },
});
