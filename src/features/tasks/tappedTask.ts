import { create } from 'zustand';

/** The task whose reminder was tapped, held until the vault is unlocked and on screen. */
export const useTappedTask = create<{ taskId: string | null }>(() => ({ taskId: null }));
