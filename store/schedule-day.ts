import { create } from 'zustand';

/** The day that the organiser's schedule shows. Without one it shows today, and so moves on at midnight. */
export const useScheduleDay = create<{ day?: string }>(() => ({}));

export function showScheduleDay(day: string | undefined): void {
  useScheduleDay.setState({ day });
}
