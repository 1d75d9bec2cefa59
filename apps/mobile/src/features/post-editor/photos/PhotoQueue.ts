import { onlineManager } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { createStore } from 'zustand';

import { UPLOAD_TIMEOUT_MS } from '@/api/client';
import { type ApiError, toApiError } from '@/api/errors';
import { uploadPhoto } from '@/api/generated/endpoints';
import { getServices } from '@/services/registry';

import type { DraftPhoto } from '../draftPhotos';
import { importPhoto } from './importPhoto';

// On a weak connection, nine parallel uploads would all reach their timeout together.
const MAX_PARALLEL_UPLOAD_COUNT = 3;

/** The latest attempt to upload one photo. */
export interface Upload {
  attemptNumber: number;
  /** From 0 to 1. */
  progress: number;
  error: ApiError | null;
  /** Aborts every attempt for this photo. */
  controller: AbortController;
}

interface PhotoQueueState {
  /** The number of picked images that are not resized yet. */
  importCount: number;
  /** Running and failed uploads by photo id. A queued or uploaded photo has no entry. */
  uploads: Record<string, Upload>;
}

interface PhotoList {
  get: () => DraftPhoto[];
  set: (photos: DraftPhoto[]) => void;
}

function countRunningUploads({ uploads }: PhotoQueueState): number {
  return Object.values(uploads).filter((upload) => !upload.error).length;
}

export function isQueueBusy(state: PhotoQueueState): boolean {
  return state.importCount + countRunningUploads(state) > 0;
}

export function findUploadError({ uploads }: PhotoQueueState): ApiError | null {
  return Object.values(uploads).find((upload) => upload.error)?.error ?? null;
}

async function uploadDraftFile(name: string, options: AxiosRequestConfig): Promise<string> {
  const { files } = getServices();
  const uri = files.getDraftFileUri(name);
  const file = await files.createUploadPart({ uri, name, type: 'image/jpeg' });
  return (await uploadPhoto({ file }, { timeout: UPLOAD_TIMEOUT_MS, ...options })).key;
}

/** Resizes and uploads the photos of one form, and writes each object key into its list. */
export class PhotoQueue {
  readonly store = createStore<PhotoQueueState>(() => ({ importCount: 0, uploads: {} }));
  private isStarted = false;

  constructor(private readonly photos: PhotoList) {}

  /** Uploads each photo without a key, also after a reconnection. Returns a function that stops. */
  start(): () => void {
    this.isStarted = true;
    this.startQueuedUploads();
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      if (isOnline) this.requeueFailedUploads();
    });
    return () => {
      this.isStarted = false;
      unsubscribe();
      for (const photoId of Object.keys(this.uploads)) this.endUpload(photoId);
    };
  }

  /** Imports the images one at a time, to bound memory. Resolves to whether all were readable. */
  async addPhotos(sourceUris: string[]): Promise<boolean> {
    this.store.setState(({ importCount }) => ({ importCount: importCount + sourceUris.length }));
    let areAllReadable = true;
    for (const sourceUri of sourceUris) {
      const photo = await importPhoto(sourceUri).catch(() => null);
      if (photo) this.setPhotos([...this.photos.get(), photo]);
      else areAllReadable = false;
      this.store.setState(({ importCount }) => ({ importCount: importCount - 1 }));
    }
    return areAllReadable;
  }

  removePhoto(photoId: string): void {
    this.endUpload(photoId);
    this.setPhotos(this.photos.get().filter(({ id }) => id !== photoId));
    getServices().files.deleteDraftFile(photoId);
  }

  /** Uploads every draft file again, for when the server has purged its earlier upload. */
  reuploadPhotos(): void {
    this.setPhotos(
      this.photos.get().map((photo) => (photo.publishedUrl ? photo : { ...photo, key: null }))
    );
  }

  /** Starts an attempt. A slow earlier attempt keeps running, and the first success counts. */
  async startUpload(photoId: string): Promise<void> {
    const attemptNumber = (this.uploads[photoId]?.attemptNumber ?? 0) + 1;
    const controller = this.uploads[photoId]?.controller ?? new AbortController();
    const upload = { attemptNumber, controller, progress: 0, error: null };
    const reportStatus = (changes: Partial<Upload>): void => {
      if (controller.signal.aborted || this.uploads[photoId]?.attemptNumber !== attemptNumber)
        return;
      this.setUpload(photoId, { ...upload, ...changes });
    };

    this.setUpload(photoId, upload);
    try {
      const key = await uploadDraftFile(photoId, {
        signal: controller.signal,
        onUploadProgress: ({ progress = 0 }) => reportStatus({ progress: Math.min(progress, 1) }),
      });
      this.endUpload(photoId);
      this.photos.set(
        this.photos.get().map((photo) => (photo.id === photoId ? { ...photo, key } : photo))
      );
    } catch (error) {
      reportStatus({ error: toApiError(error) });
    }
    this.startQueuedUploads();
  }

  retryUploads(): void {
    for (const photoId of Object.keys(this.uploads)) void this.startUpload(photoId);
  }

  /** Resolves, once nothing is running, to the keys in order, or to null if a photo has none. */
  async waitForKeys(): Promise<string[] | null> {
    while (isQueueBusy(this.store.getState())) await this.waitForChange();
    const keys = this.photos.get().map((photo) => photo.key);
    return keys.every((key) => key !== null) ? keys : null;
  }

  private get uploads(): Record<string, Upload> {
    return this.store.getState().uploads;
  }

  private waitForChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  private setPhotos(photos: DraftPhoto[]): void {
    this.photos.set(photos);
    this.startQueuedUploads();
  }

  private startQueuedUploads(): void {
    if (!this.isStarted || !onlineManager.isOnline()) return;
    for (const { id, key } of this.photos.get()) {
      if (countRunningUploads(this.store.getState()) >= MAX_PARALLEL_UPLOAD_COUNT) return;
      if (key === null && !this.uploads[id]) void this.startUpload(id);
    }
  }

  private requeueFailedUploads(): void {
    for (const [photoId, upload] of Object.entries(this.uploads)) {
      if (upload.error) this.endUpload(photoId);
    }
    this.startQueuedUploads();
  }

  private setUpload(photoId: string, upload: Upload): void {
    this.store.setState({ uploads: { ...this.uploads, [photoId]: upload } });
  }

  private endUpload(photoId: string): void {
    const { [photoId]: upload, ...uploads } = this.uploads;
    upload?.controller.abort();
    this.store.setState({ uploads });
  }
}
