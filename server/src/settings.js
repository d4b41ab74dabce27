import { cleanEnv, EnvMissingError, makeValidator, num, port, str, url } from 'envalid';
import { StartupError } from './startupErrors.js';

const MIN_SECRET_LENGTH = 32;

const secret = makeValidator((value) => {
  if (value.length < MIN_SECRET_LENGTH) {
    throw new Error(`Expected at least ${MIN_SECRET_LENGTH} characters`);
  }
  return value;
});

const VARIABLES = {
  DATABASE_URL: url({ desc: 'the PostgreSQL connection URL' }),
  DATABASE_POOL_SIZE: num({ default: 20, desc: 'connections per process' }),
  HOST: str({ default: undefined, desc: 'the address to listen on' }),
  PORT: port({ default: 4000, desc: 'the port to listen on' }),
  PUBLIC_URL: url({ desc: 'the address at which users reach this server' }),
  SECRET_KEY: secret({ desc: `at least ${MIN_SECRET_LENGTH} random characters` }),
  SMTP_URL: url({ desc: 'such as smtps://user:password@host' }),
  MAIL_FROM: str({ desc: 'the sender of every mail' }),
  STORAGE_DIRECTORY: str({ desc: 'where uploaded files are stored' }),
  TRUSTED_PROXY_COUNT: num({ default: 0, desc: 'proxies in front of this server' }),
  IP_REQUESTS_PER_HOUR: num({ default: 60, desc: 'per action that needs no account' }),
  LOG_LEVEL: str({
    default: 'info',
    choices: ['debug', 'info', 'warn', 'error', 'silent'],
    desc: 'debug, info, warn, error or silent',
  }),
};

function reportInvalidVariables({ errors }) {
  const lines = Object.entries(errors).map(([name, error]) => {
    const problem = error instanceof EnvMissingError ? 'missing' : 'invalid';
    return `  ${name} is ${problem}: ${VARIABLES[name].desc}`;
  });
  if (lines.length > 0) {
    throw new StartupError(['The server cannot start with these settings:', ...lines].join('\n'));
  }
}

export function readSettings(environment) {
  const variables = cleanEnv(environment, VARIABLES, { reporter: reportInvalidVariables });
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    secretKey: variables.SECRET_KEY,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    storageDirectory: variables.STORAGE_DIRECTORY,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    ipRequestsPerHour: variables.IP_REQUESTS_PER_HOUR,
    logLevel: variables.LOG_LEVEL,
  };
}
