import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type * as Native from './useFileDrop';

/**
 * The whole window is the drop target, so that a drop outside the zone does not navigate to the
 * PDF.
 */
export const useFileDrop: typeof Native.useFileDrop = (onDrop) => {
  const isFocused = useIsFocused();
  const [isDragging, setDragging] = useState(false);

  const handleDragEvent = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    setDragging(event.type === 'dragover' || event.relatedTarget !== null);
    if (event.type !== 'drop') return;
    onDrop(
      Array.from(event.dataTransfer.files, (file) => ({
        uri: URL.createObjectURL(file),
        name: file.name,
        size: file.size,
        file,
      })),
    );
  });

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, (event) => handleDragEvent(event), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  }, [isFocused]);

  return { isSupported: window.matchMedia('(any-pointer: fine)').matches, isDragging };
};
