import { resolve } from 'node:path';
import { z } from 'zod';

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  /** The origin at which users open the web app; links in mail and documents start with it. */
  publicUrl: string;
  /** The HMAC key for sign-in codes, throttle keys and signed links. */
  secret: string;
  mediaDirectory: string;
  /** The exported web app; null when another process serves it. */
  webDirectory: string | null;
  logLevel: string;
  /** The proxies whose `X-Forwarded-For` header names the client. */
  trustedProxies: string[];
  /** For each account and server process. */
  writesPerMinute: number;
}

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'Expected an IP address, a CIDR range, loopback, linklocal or uniquelocal.',
);

const environmentSchema = z.object({
  DATABASE_URL: z.string('Expected a postgres:// URL.').regex(/^postgres(ql)?:\/\//),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL.' }),
  APP_SECRET: z.string('Expected at least 32 random characters.').min(32),
  MEDIA_DIR: z.string('Expected a directory path.').min(1),
  WEB_DIR: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUST_PROXY: z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxySchema)),
  WRITES_PER_MINUTE: z.coerce.number().int().min(1).default(3000),
});

export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** The only setting that a server command needs. */
export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    secret: values.APP_SECRET,
    mediaDirectory: resolve(values.MEDIA_DIR),
    webDirectory: values.WEB_DIR ? resolve(values.WEB_DIR) : null,
    logLevel: values.LOG_LEVEL,
    trustedProxies: values.TRUST_PROXY,
    writesPerMinute: values.WRITES_PER_MINUTE,
  };
}
