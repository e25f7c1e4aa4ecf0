import type { Moment } from '@vocab/core/study-day';
import { create } from 'zustand';

/** The time as screens see it. `watchClock` sets it before the first screen and keeps it current. */
export const useClock = create<Moment>(() => ({ at: 0, day: '' }));
