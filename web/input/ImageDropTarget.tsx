import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../src/shared/components/EmptyState';
import { showToast } from '../../src/shared/components/Toast';
import { useIsScreenVisible } from '../../src/shared/hooks/useIsScreenVisible';
import type { ImageDropTargetProps } from '../../src/shared/shell/ShellContext';
import { subscribeToFiles } from './subscribeToFiles';

/** Browsers that cannot decode HEIC give such a file no type. */
function isImageFile({ type, name }: File): boolean {
  return type.startsWith('image/') || /\.hei[cf]$/i.test(name);
}

export function ImageDropTarget({ onImage }: ImageDropTargetProps): ReactElement {
  const { t } = useTranslation('web');
  const isScreenVisible = useIsScreenVisible();
  const [marker, setMarker] = useState<HTMLElement | null>(null);
  const [isDragOver, setIsDragOver] = useState(false);
  const paneElement = marker?.closest<HTMLElement>('.pane-content');

  const handleFiles = useEffectEvent((files: File[]) => {
    const imageFile = files.find(isImageFile);
    if (imageFile) onImage(URL.createObjectURL(imageFile));
    else showToast(t('drop.notAnImage'), 'error');
  });

  useEffect(() => {
    if (!paneElement || !isScreenVisible) return;
    return subscribeToFiles(paneElement, {
      onFiles: files => handleFiles(files),
      onDragOverChange: setIsDragOver,
    });
  }, [isScreenVisible, paneElement]);

  const hint = (
    <div className="pointer-events-none absolute inset-3 flex rounded-sheet border-2 border-dashed border-primary bg-backdrop backdrop-blur-md">
      <EmptyState icon="add-photo-alternate" title={t('drop.title')} />
    </div>
  );
  return (
    <span ref={setMarker} hidden>
      {isDragOver && paneElement && createPortal(hint, paneElement)}
    </span>
  );
}
