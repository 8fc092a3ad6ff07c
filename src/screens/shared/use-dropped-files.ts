import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { PickedFile } from '../../data/services/pickers';
import { useServices } from './app-context';

/** Takes the files dropped on the window while this screen is in front. True while some are being dragged over it. */
export function useDroppedFiles(onDrop: (files: PickedFile[]) => void): boolean {
  const { pickers } = useServices();
  const isFocused = useIsFocused();
  const [dragging, setDragging] = useState(false);
  const drop = useEffectEvent(onDrop);
  useEffect(() => {
    if (isFocused) return pickers.watchDrops?.({ onDragging: setDragging, onDrop: (files) => drop(files) });
  }, [isFocused, pickers]);
  return dragging;
}
