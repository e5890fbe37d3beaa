import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A photo of a job note that exists only on this phone. Its `id` becomes the photo's ID on the server. */
export interface PhotoUpload {
  id: string;
  noteId: string;
  /** Identifies the client once the note is deleted. The uploads that 0.1.0 stored have none. */
  clientId?: string;
  fileKey: string;
  hasFailed: boolean;
}

const initialState: { uploads: PhotoUpload[] } = { uploads: [] };

export const photoUploadsSlice = createSlice({
  name: 'photoUploads',
  initialState,
  reducers: {
    uploadsLoaded(state, { payload: storedUploads }: PayloadAction<PhotoUpload[]>) {
      state.uploads = storedUploads.map((upload) => ({ ...upload, hasFailed: false }));
    },
    uploadsAdded(state, { payload: uploads }: PayloadAction<PhotoUpload[]>) {
      state.uploads.push(...uploads);
    },
    uploadFailed(state, { payload: uploadId }: PayloadAction<string>) {
      for (const upload of state.uploads) if (upload.id === uploadId) upload.hasFailed = true;
    },
    failedUploadsRetried(state) {
      for (const upload of state.uploads) upload.hasFailed = false;
    },
    uploadsMoved(state, { payload }: PayloadAction<{ fromNoteId: string; toNoteId: string; clientId: string }>) {
      for (const upload of state.uploads.filter(({ noteId }) => noteId === payload.fromNoteId)) {
        upload.noteId = payload.toNoteId;
        upload.clientId = payload.clientId;
        upload.hasFailed = false;
      }
    },
    uploadRemoved(state, { payload: uploadId }: PayloadAction<string>) {
      state.uploads = state.uploads.filter((upload) => upload.id !== uploadId);
    },
  },
  selectors: {
    selectPhotoUploads: (state) => state.uploads,
  },
});

export const { uploadsLoaded, uploadsAdded, uploadFailed, failedUploadsRetried, uploadsMoved, uploadRemoved } =
  photoUploadsSlice.actions;

export const { selectPhotoUploads } = photoUploadsSlice.selectors;
