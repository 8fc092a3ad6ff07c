import FileText from 'lucide-react-native/icons/file-text';
import Picture from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { SPACE, useColors } from '../../ui/theme';
import type { NewDocument } from '../../core/documents/attachments';
import { ThumbnailImage } from './preview/thumbnail-image';

/** A larger file is not downloaded for its thumbnail alone. */
const MAX_THUMBNAIL_BYTES = 8 * 1024 * 1024;

interface ThumbnailProps {
  document: NewDocument;
  /** The side of a square. Without it, the thumbnail is as wide as its parent. */
  size?: number;
}

/** Decorative. An icon shows until the image has loaded, or if it cannot load. */
export function Thumbnail({ document, size }: ThumbnailProps): ReactNode {
  const colors = useColors();
  const sizeStyle = size === undefined ? styles.wide : [styles.square, { width: size, height: size }];
  const colorStyle = { backgroundColor: colors.neutral.fill, borderColor: colors.hairline };
  return (
    <View aria-hidden style={[styles.frame, sizeStyle, colorStyle]}>
      <Icon glyph={document.mime === 'application/pdf' ? FileText : Picture} size={28} />
      {document.sizeBytes <= MAX_THUMBNAIL_BYTES && <ThumbnailImage key={document.id} file={document} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
  wide: { width: '100%', aspectRatio: 4 / 3, borderBottomWidth: 1 },
  square: { borderWidth: 1, borderRadius: SPACE.sm },
});
