import { create } from 'zustand';

/**
 * Whether cards can be read with no network: `{isReady, progress, problem}`. `progress` runs from 0
 * to 1 while the reader's files load, and `problem` says why they do not. A phone's are in the app.
 */
export const useReaderStatus = create(() => ({ isReady: true, progress: 1, problem: null }));
