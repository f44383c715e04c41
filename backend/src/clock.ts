/** The source of every stored or compared time. SQL takes times as parameters, never `now()`. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
