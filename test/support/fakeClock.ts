/** Follows Jest's fake time. Assign `timeZone` to change zone. */
export function createFakeClock(timeZone) {
  const clock = {
    timeZone,
    getNow: () => new Date(),
    getTimeZone: () => clock.timeZone,
  };
  return clock;
}
