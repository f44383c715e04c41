interface FileListeners {
  onFiles(files: File[]): void;
  onDragOverChange(isDragOver: boolean): void;
}

function carriesFiles(event: DragEvent): boolean {
  return event.dataTransfer?.types.includes('Files') ?? false;
}

/** A paste belongs to the pane with the keyboard focus, and otherwise to the main pane. */
function receivesPaste(paneElement: HTMLElement): boolean {
  const { activeElement } = document;
  if (paneElement.contains(activeElement)) return true;
  const isFocusTaken = activeElement?.closest('input, textarea, [aria-modal], [data-pane="side"]');
  return !isFocusTaken && paneElement.closest('[data-pane="main"]') !== null;
}

/** Reports the files that are dropped on `paneElement` or pasted into it. */
export function subscribeToFiles(
  paneElement: HTMLElement,
  { onFiles, onDragOverChange }: FileListeners,
): () => void {
  function takeFiles(event: Event, transfer: DataTransfer | null): void {
    if (!transfer?.files.length) return;
    event.preventDefault();
    onFiles([...transfer.files]);
  }

  function handleDragOver(event: DragEvent): void {
    if (!carriesFiles(event)) return;
    event.preventDefault();
    onDragOverChange(true);
  }

  function handleDragLeave({ relatedTarget }: DragEvent): void {
    if (!(relatedTarget instanceof Node && paneElement.contains(relatedTarget)))
      onDragOverChange(false);
  }

  function handleDrop(event: DragEvent): void {
    onDragOverChange(false);
    takeFiles(event, event.dataTransfer);
  }

  function handlePaste(event: ClipboardEvent): void {
    // Office programs add a picture of the copied text, which the user does not mean to paste.
    const isRichText = event.clipboardData?.types.includes('text/rtf');
    if (receivesPaste(paneElement) && !isRichText) takeFiles(event, event.clipboardData);
  }

  const controller = new AbortController();
  const { signal } = controller;
  paneElement.addEventListener('dragover', handleDragOver, { signal });
  paneElement.addEventListener('dragleave', handleDragLeave, { signal });
  paneElement.addEventListener('drop', handleDrop, { signal });
  document.addEventListener('paste', handlePaste, { signal });
  return () => controller.abort();
}

/** Without this, the browser leaves the app to show a file that is dropped outside a target. */
export function refuseUnhandledDrops(): void {
  window.addEventListener('dragover', event => {
    if (event.defaultPrevented || !event.dataTransfer || !carriesFiles(event)) return;
    event.preventDefault();
    event.dataTransfer.dropEffect = 'none';
  });
}
