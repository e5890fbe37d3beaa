import type { PhotoPicker } from '../../src/services/photoPicker';

interface FakePhotoPicker extends PhotoPicker {
  /** What the user picks; null stands for refused camera access. */
  pickedUris: string[] | null;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    pickedUris: [],
    pickPhotos: async (_origin, maxCount) => picker.pickedUris?.slice(0, maxCount) ?? null,
  };
  return picker;
}
