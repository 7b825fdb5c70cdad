import type { PickedPdf } from '../../services/library';

interface FileDrop {
  isSupported: boolean;
  isDragging: boolean;
}

/** Only a browser delivers dropped files; a phone uses the document picker. */
export const useFileDrop: (onDrop: (files: PickedPdf[]) => void) => FileDrop = () => ({
  isSupported: false,
  isDragging: false,
});
