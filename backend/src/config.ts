import { z } from 'zod';

const portSchema = z.coerce.number().int().min(0).max(65_535);
const commaListSchema = z.string().transform(text => text.split(',').map(item => item.trim()));

/** Extracts the address from "name@host" or "Name <name@host>". */
function getMailboxAddress(mailbox: string): string {
  return /<([^<>]+)>$/.exec(mailbox)?.[1] ?? mailbox;
}

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform(url => new URL(url))
    .refine(url => url.pathname === '/', 'Expected an origin without a path'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z
    .string()
    .refine(
      mailbox => z.regexes.html5Email.test(getMailboxAddress(mailbox)),
      'Expected "name@host" or "Name <name@host>"',
    ),
  IMAGE_DIRECTORY: z.string(),
  HOST: z.string().optional(),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  TRUST_PROXY: z
    .union(
      [
        z.coerce.number().int().min(0),
        commaListSchema.pipe(
          z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')])),
        ),
      ],
      'Expected the number of proxies, or their addresses separated by commas',
    )
    .default(0),
  SUPPORT_EMAIL: z.email().optional(),
  SELFIE_CHAT_ENABLED: z.stringbool().default(true),
  LABELER_WORKER_COUNT: z.coerce.number().int().min(1).default(1),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/)
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: commaListSchema
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/),
      ),
    )
    .default([]),
});

/** The settings that request handling depends on. */
export interface AppConfig {
  /** An origin, without a trailing slash. */
  publicUrl: string;
  supportEmail: string;
  trustProxy: number | string[];
  isSelfieChatEnabled: boolean;
  /** Scales every rate limit and per-account quota. */
  rateLimitMultiplier: number;
  appleTeamId?: string;
  androidCertificateFingerprints: string[];
}

export interface ServerConfig extends AppConfig {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  imageDirectory: string;
  host?: string;
  port: number;
  metricsHost: string;
  metricsPort?: number;
  redisUrl?: string;
  labelerWorkerCount: number;
}

/** Throws an error that names every missing or invalid variable. A blank value counts as unset. */
export function loadConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const trimmedEnvironment = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = environmentSchema.safeParse(trimmedEnvironment, {
    error: issue => (issue.input === undefined ? 'Required, but not set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`);
    throw new Error(`Invalid configuration.\n${lines.join('\n')}`);
  }

  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    publicUrl: variables.PUBLIC_URL.origin,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    imageDirectory: variables.IMAGE_DIRECTORY,
    host: variables.HOST,
    port: variables.PORT,
    metricsHost: variables.METRICS_HOST,
    metricsPort: variables.METRICS_PORT,
    redisUrl: variables.REDIS_URL,
    labelerWorkerCount: variables.LABELER_WORKER_COUNT,
    trustProxy: variables.TRUST_PROXY,
    supportEmail: variables.SUPPORT_EMAIL ?? getMailboxAddress(variables.MAIL_FROM),
    isSelfieChatEnabled: variables.SELFIE_CHAT_ENABLED,
    rateLimitMultiplier: variables.RATE_LIMIT_MULTIPLIER,
    appleTeamId: variables.APPLE_TEAM_ID,
    androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
  };
}
