import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';

const address = (protocol, example) => z.url({ protocol, error: `an address like ${example}` });

const whole = (min, max, fallback) => {
  const error = `a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error).default(fallback);
};

const SENDER = 'a sender like "Kettlehour <hello@example.com>"';
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

const variables = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host:5432/kettlehour'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string(SENDER).includes('@', SENDER),
  PUBLIC_URL: address(/^https?$/, 'https://gym.example.com'),
  OPERATOR_NAME: z.string().trim().optional(),
  OPERATOR_CONTACT: z.string().trim().optional(),
  HOST: z.string().optional(),
  PORT: whole(0, 65_535, 3000),
  DATABASE_POOL_SIZE: whole(5, 200, 12),
  TRUSTED_PROXIES: whole(0, 10, 'loopback'),
  LOG_LEVEL: z.enum(LOG_LEVELS, `one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

const operatorOf = ({ OPERATOR_NAME, OPERATOR_CONTACT, MAIL_FROM }) => {
  const [sender] = addressparser(MAIL_FROM, { flatten: true }).filter(({ address }) => address);
  const email = sender?.address ?? MAIL_FROM;
  return { name: OPERATOR_NAME ?? (sender?.name || email), contact: OPERATOR_CONTACT ?? email };
};

export const readSettings = (environment) => {
  const filled = Object.entries(environment).filter(([, value]) => value.trim() !== '');
  const { data, error } = variables.safeParse(Object.fromEntries(filled));
  if (error) throw new Error(error.issues.map(({ path, message }) => `set ${path[0]} to ${message}`).join('; '));
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
    operator: operatorOf(data),
    host: data.HOST,
    port: data.PORT,
    poolSize: data.DATABASE_POOL_SIZE,
    trustedProxies: data.TRUSTED_PROXIES,
    logLevel: data.LOG_LEVEL,
  };
};
