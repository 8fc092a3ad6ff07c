import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACE, useColors } from '../../../ui/theme';

/** Enough for a full-page screenshot to fill the width of a phone. */
export const MAX_ZOOM = 10;
export const ZOOM_STEP = 1.5;

export function limitZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(1, zoom));
}

interface ZoomBarProps {
  /** 1 fits the frame. */
  zoom: number;
  onZoom(zoom: number): void;
  caption?: string;
}

export function ZoomBar({ zoom, onZoom, caption }: ZoomBarProps): ReactNode {
  const zoomBy = (factor: number): void => onZoom(limitZoom(zoom * factor));
  return (
    <Row wrap justify="center" style={[styles.bar, { backgroundColor: useColors().surface }]}>
      {caption !== undefined && <Text variant="secondary">{caption}</Text>}
      <Row gap="none">
        <IconButton icon={ZoomOut} label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <Text variant="secondary" aria-live="polite" style={styles.percent}>{`${Math.round(zoom * 100)}%`}</Text>
        <IconButton icon={ZoomIn} label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.sm },
  percent: { fontVariant: ['tabular-nums'] },
});
