const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "HH:MM" */
export const clockTime = (hour: number, minute = 0) => `${twoDigits(hour)}:${twoDigits(minute)}`;
