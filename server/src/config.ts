import { tmpdir } from 'node:os';
import { z } from 'zod';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function isSecureUrl(value: string): boolean {
  if (!URL.canParse(value)) return false;
  const { protocol, hostname } = new URL(value);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(hostname));
}

const googleUrlSchema = z.string().refine(isSecureUrl, 'must be an https or loopback URL');
const positiveIntegerSchema = z.coerce.number().int().min(1);

const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
});

const configSchema = databaseConfigSchema.extend({
  JWT_SECRET: z.string().min(32),
  TOKEN_ENCRYPTION_KEY: z
    .base64()
    .transform((value) => Buffer.from(value, 'base64'))
    .refine((key) => key.length === 32, 'must be 32 bytes in base64'),
  GOOGLE_CLIENT_IDS: z
    .string()
    .transform((value) => value.split(',').map((clientId) => clientId.trim()))
    .pipe(z.array(z.string().min(1))),
  GOOGLE_TOKEN_URL: googleUrlSchema,
  GOOGLE_CERTIFICATES_URL: googleUrlSchema,
  GOOGLE_DRIVE_URL: googleUrlSchema,
  // No default: too few hops put all users in one rate limit, too many let a client forge its IP.
  TRUST_PROXY_HOPS: z.string().regex(/^\d+$/, 'must be a non-negative integer').transform(Number),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SPOOL_DIRECTORY: z.string().default(tmpdir()),
  DRIVE_RETRY_DELAY_MS: positiveIntegerSchema.default(500),
  REQUEST_RATE_LIMIT: positiveIntegerSchema.default(600),
  SIGN_IN_RATE_LIMIT: positiveIntegerSchema.default(60),
  UPLOAD_RATE_LIMIT: positiveIntegerSchema.default(30),
});

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  // An empty value, as in a copy of .env.example, counts as unset.
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}
