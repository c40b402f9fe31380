interface TimeSlot {
  startsAt: string;
  durationMin: number;
}

/** Returns the end of `slot` in epoch milliseconds. */
export function getEndTime(slot: TimeSlot): number {
  return Date.parse(slot.startsAt) + slot.durationMin * 60_000;
}

export function isOverlapping(first: TimeSlot, second: TimeSlot): boolean {
  return (
    Date.parse(first.startsAt) < getEndTime(second) &&
    Date.parse(second.startsAt) < getEndTime(first)
  );
}
