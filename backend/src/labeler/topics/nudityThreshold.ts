/** An image whose `nudityScore` exceeds this value is treated as explicit. */
export const NUDITY_SCORE_THRESHOLD = 0.6;
