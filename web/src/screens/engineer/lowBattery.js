const WARNING_LEVELS = [5, 10, 20];

/** Returns the lowest warning level (in percent) that a discharging battery has reached, or undefined. */
export function findWarningLevel(battery) {
  return battery && !battery.isCharging
    ? WARNING_LEVELS.find(level => battery.level <= level)
    : undefined;
}
