import { focusManager } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';

/** Lets the response to a reminder that opened the app reach storage first. */
const RELOAD_DELAY_MS = 2000;

const getTimeZone = () => getCalendars()[0].timeZone;

/**
 * Hermes caches the UTC offset for the life of its runtime, and React Native never resets it.
 * Without a reload, a traveller's reminders and dates would stay in the previous time zone.
 */
export function useTimeZoneReload(): void {
  useEffect(() => {
    const launchTimeZone = getTimeZone();
    return focusManager.subscribe((isFocused) => {
      if (!isFocused || getTimeZone() === launchTimeZone) return;
      setTimeout(() => void reloadAppAsync('Time zone changed'), RELOAD_DELAY_MS);
    });
  }, []);
}
