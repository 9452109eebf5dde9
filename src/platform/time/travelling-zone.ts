import type { Instant } from '@/domain/model';
import type { Zone } from '@/domain/time/command-context';
import { DAY, instantAtOffset, MINUTE } from '@/domain/time/days';

/** Building a formatter is slow, and an import asks for thousands of offsets. */
const RECHECK_MS = 1000;

function wallClock(): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: 'h23',
  });
}

function zoneOf(clock: Intl.DateTimeFormat): Zone {
  function offsetAt(instant: Instant): number {
    // Hermes has no formatToParts on iOS.
    const [month, day, year, hour, minute] = clock.format(instant).match(/\d+/g)!.map(Number);
    return Date.UTC(year!, month! - 1, day, hour, minute) / MINUTE - Math.floor(instant / MINUTE);
  }
  return {
    offsetAt,
    // As Date does, it reads a skipped or repeated time with the offset from before the change.
    instantAt(day, time) {
      const wall = instantAtOffset({ day, time }, 0);
      if (Number.isNaN(wall)) return NaN;
      const offsets = [offsetAt(wall - DAY), offsetAt(wall + DAY)];
      const offset = offsets.find((one) => offsetAt(wall - one * MINUTE) === one) ?? offsets[0]!;
      return wall - offset * MINUTE;
    },
  };
}

/**
 * On Hermes, Date keeps the time zone that the app started in, while Intl follows the device.
 * This is the quicker `atLaunch` until the device changes zone, and Intl from then on.
 */
export function travellingZone(atLaunch: Zone): Zone {
  let zone = atLaunch;
  let name = wallClock().resolvedOptions().timeZone;
  let checkedAt = Date.now();

  function current(): Zone {
    if (Math.abs(Date.now() - checkedAt) < RECHECK_MS) return zone;
    checkedAt = Date.now();
    const clock = wallClock();
    const { timeZone } = clock.resolvedOptions();
    if (timeZone !== name) zone = zoneOf(clock);
    name = timeZone;
    return zone;
  }

  return {
    offsetAt: (instant) => current().offsetAt(instant),
    instantAt: (day, time) => current().instantAt(day, time),
  };
}
