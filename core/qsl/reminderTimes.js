const DAYS_PER_WEEK = 7

/** Returns the first Date after `now` that is `weekday` (0 is Sunday) at `time` (`HH:mm`) in the device's time zone. */
export function getNextReminderTime({ weekday, time }, now = new Date()) {
  const [hour, minute] = time.split(':').map(Number)
  // Adding calendar days, not milliseconds, keeps the local time across a daylight saving change.
  const buildTime = (dayOffset) => new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hour, minute)
  const dayOffset = (weekday - now.getDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK
  const candidate = buildTime(dayOffset)
  return candidate > now ? candidate : buildTime(dayOffset + DAYS_PER_WEEK)
}
