// The shortest block is half an hour: a 44-point target with a 1-point gap above and below.
export const HOUR_HEIGHT = 92;
export const HOUR_LABEL_WIDTH = 44;
export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** The distance of `minute` of the day from the top of the time grid. */
export const getMinuteOffset = (minute) => (minute / 60) * HOUR_HEIGHT;
