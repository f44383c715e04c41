export const PHONE_PLATFORMS = ['android', 'ios'] as const;

export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];
