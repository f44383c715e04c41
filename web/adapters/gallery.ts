import type { GalleryAdapter } from '../../src/platform/adapters';

function pickImage(): Promise<string | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*,.heic,.heif';
  input.hidden = true;
  // Safari on iOS dispatches no events to a detached input.
  document.body.append(input);

  return new Promise(resolve => {
    function resolveSelection(): void {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? URL.createObjectURL(file) : null);
    }

    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

export function createGalleryAdapter(): GalleryAdapter {
  return { pickImage };
}
