import { create } from 'zustand';

/** Whether pending cards are held up because the server can't be reached. */
export const useEnrichmentStalled = create(() => false);
