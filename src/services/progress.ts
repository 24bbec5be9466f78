/** `ratio` runs from 0 to 1. */
export type ProgressListener = (ratio: number) => void;

/** Calls `onProgress`, then yields to the event loop so that the UI can render and take input. */
export function reportProgress(ratio: number, onProgress?: ProgressListener): Promise<void> {
  onProgress?.(ratio);
  return new Promise((resolve) => setTimeout(resolve, 0));
}
