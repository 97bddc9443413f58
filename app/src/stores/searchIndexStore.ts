import { create } from 'zustand';

/** The client directory is built in the background after the start. */
export const useSearchIndexStore = create(() => ({ isDirectoryPrepared: false }));
