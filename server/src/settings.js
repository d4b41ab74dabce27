import { cleanEnv, EnvMissingError, makeValidator, num, port, str, url } from 'envalid';
import { isValidBIC } from 'ibantools';
import {
  isSepaIban,
  MAX_PARTY_NAME_LENGTH,
  normalizeIdentifier,
} from './formats/sepa/identifiers.js';
import { StartupError } from './startupErrors.js';

const MIN_SECRET_LENGTH = 32;
const MIN_CONTEXT_LENGTH = 2000;

function createValidator(parseValue, isValid) {
  return makeValidator((text) => {
    const value = parseValue(text);
    if (!isValid(value)) {
      throw new Error('The value is invalid');
    }
    return value;
  });
}

const splitList = (text) => text.split(',').map((item) => item.trim());
const secret = createValidator(String, (value) => value.length >= MIN_SECRET_LENGTH);
const contextLength = createValidator(
  Number,
  (value) => Number.isInteger(value) && value >= MIN_CONTEXT_LENGTH
);
const urlList = createValidator(splitList, (items) => items.every((item) => URL.canParse(item)));
const fingerprintList = createValidator(splitList, (items) =>
  items.every((item) => /^[0-9a-f]{2}(:[0-9a-f]{2}){31}$/i.test(item))
);
const partyName = createValidator(
  (text) => text.replace(/\s+/g, ' ').trim(),
  (name) => name !== '' && name.length <= MAX_PARTY_NAME_LENGTH
);
const iban = createValidator(normalizeIdentifier, isSepaIban);
const bic = createValidator(normalizeIdentifier, isValidBIC);

const CORE_VARIABLES = {
  DATABASE_URL: url({ desc: 'the PostgreSQL connection URL' }),
  DATABASE_POOL_SIZE: num({ default: 20, desc: 'connections per process' }),
  HOST: str({ default: undefined, desc: 'the address to listen on' }),
  PORT: port({ default: 4000, desc: 'the port to listen on' }),
  PUBLIC_URL: url({ desc: 'the address at which users reach this server' }),
  SECRET_KEY: secret({ desc: `at least ${MIN_SECRET_LENGTH} random characters` }),
  SMTP_URL: url({ desc: 'such as smtps://user:password@host' }),
  MAIL_FROM: str({ desc: 'the sender of every mail' }),
  TRUSTED_PROXY_COUNT: num({ default: 0, desc: 'proxies in front of this server' }),
  IP_REQUESTS_PER_HOUR: num({ default: 60, desc: 'per action that needs no account' }),
  LOG_LEVEL: str({
    default: 'info',
    choices: ['debug', 'info', 'warn', 'error', 'silent'],
    desc: 'debug, info, warn, error or silent',
  }),
  APP_ID: str({ default: 'app.roomtone', desc: 'the bundle identifier and package name' }),
  APPLE_TEAM_ID: str({ default: undefined, desc: 'the team that signs the iOS app' }),
  ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintList({
    default: undefined,
    desc: 'comma-separated SHA-256 fingerprints, as AB:CD:…',
  }),
  PASSKEY_ORIGINS: urlList({ default: undefined, desc: 'comma-separated extra web origins' }),
  AI_CONTEXT_CHARACTERS: contextLength({
    default: 16_000,
    desc: `the characters of the user's work in one prompt, at least ${MIN_CONTEXT_LENGTH}`,
  }),
};

const AI_VARIABLES = {
  AI_BASE_URL: url({ desc: 'the address of an OpenAI-compatible endpoint, usually ending in /v1' }),
  AI_MODEL: str({ desc: 'the name of the model at AI_BASE_URL' }),
  AI_API_KEY: str({ default: undefined, desc: 'the bearer token, if the endpoint requires one' }),
};

const DISK_VARIABLES = {
  STORAGE_DIRECTORY: str({ desc: 'where uploaded files are stored, unless S3_ENDPOINT is set' }),
};

const S3_VARIABLES = {
  S3_ENDPOINT: url({ desc: 'the address of an S3-compatible store' }),
  S3_REGION: str({ desc: 'the region of the bucket' }),
  S3_BUCKET: str({ desc: 'an existing private bucket' }),
  S3_ACCESS_KEY: str({ desc: 'the access key id' }),
  S3_SECRET_KEY: str({ desc: 'the secret access key' }),
};

// Setting any of these turns on bank transfers and requires the others.
const BANK_VARIABLES = {
  BANK_ACCOUNT_NAME: partyName({
    desc: `the account holder as the bank spells it, at most ${MAX_PARTY_NAME_LENGTH} characters`,
  }),
  BANK_IBAN: iban({ desc: 'the IBAN of a EUR account in a SEPA country' }),
  BANK_BIC: bic({ desc: 'the BIC of that account, 8 or 11 characters' }),
};

function validateVariables(environment, specifications) {
  function reportInvalidVariables({ errors }) {
    const lines = Object.entries(errors).map(([name, error]) => {
      const problem = error instanceof EnvMissingError ? 'missing' : 'invalid';
      return `  ${name} is ${problem}: ${specifications[name].desc}`;
    });
    if (lines.length > 0) {
      throw new StartupError(['The server cannot start with these settings:', ...lines].join('\n'));
    }
  }
  return cleanEnv(environment, specifications, { reporter: reportInvalidVariables });
}

export function readSettings(environment) {
  const hasS3 = Boolean(environment.S3_ENDPOINT);
  const hasBankAccount = Object.keys(BANK_VARIABLES).some((name) => environment[name]);
  const hasAiEndpoint = Boolean(environment.AI_BASE_URL);
  const variables = validateVariables(environment, {
    ...CORE_VARIABLES,
    ...(hasAiEndpoint && AI_VARIABLES),
    ...(hasBankAccount && BANK_VARIABLES),
    ...(hasS3 ? S3_VARIABLES : DISK_VARIABLES),
  });

  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    secretKey: variables.SECRET_KEY,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    ipRequestsPerHour: variables.IP_REQUESTS_PER_HOUR,
    logLevel: variables.LOG_LEVEL,
    appId: variables.APP_ID,
    appleTeamId: variables.APPLE_TEAM_ID,
    androidFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS ?? [],
    passkeyOrigins: variables.PASSKEY_ORIGINS ?? [],
    aiContextLength: variables.AI_CONTEXT_CHARACTERS,
    aiEndpoint: hasAiEndpoint && {
      baseUrl: variables.AI_BASE_URL,
      modelName: variables.AI_MODEL,
      apiKey: variables.AI_API_KEY,
    },
    bankAccount: hasBankAccount && {
      accountName: variables.BANK_ACCOUNT_NAME,
      iban: variables.BANK_IBAN,
      bic: variables.BANK_BIC,
    },
    storageDirectory: hasS3 ? null : variables.STORAGE_DIRECTORY,
    s3: hasS3 && {
      endpoint: variables.S3_ENDPOINT,
      region: variables.S3_REGION,
      bucket: variables.S3_BUCKET,
      accessKey: variables.S3_ACCESS_KEY,
      secretKey: variables.S3_SECRET_KEY,
    },
  };
}
