import { isIP } from 'node:net';

function readInteger(environment, name, { defaultValue, minimum = 1 }) {
  const text = environment[name];
  if (!text) {
    return defaultValue;
  }
  if (!/^\d+$/.test(text) || Number(text) < minimum) {
    throw new Error(`${name} must be an integer of at least ${minimum}, received "${text}"`);
  }
  return Number(text);
}

function readTrustedProxies({ TRUSTED_PROXIES: text }) {
  if (!text) {
    return false;
  }
  const ranges = text.split(',').map(range => range.trim());
  if (!ranges.every(range => isIP(range.split('/')[0]))) {
    throw new Error(`TRUSTED_PROXIES must list IP addresses or CIDR ranges, received "${text}"`);
  }
  return ranges;
}

export function readLimits(environment) {
  return {
    postsPerHour: readInteger(environment, 'POSTS_PER_HOUR', { defaultValue: 5 }),
    flagsPerHour: readInteger(environment, 'FLAGS_PER_HOUR', { defaultValue: 20 }),
    registrationsPerHour: readInteger(environment, 'REGISTRATIONS_PER_HOUR', { defaultValue: 60 }),
    bodyBytes: readInteger(environment, 'BODY_LIMIT_BYTES', { defaultValue: 4096 }),
  };
}

/** Throws an error that names the variable if one in `environment` is missing or invalid. */
export function readConfig(environment) {
  if (!/^postgres(ql)?:\/\//.test(environment.DATABASE_URL)) {
    throw new Error('DATABASE_URL is required, as postgresql://USER:PASSWORD@HOST:PORT/DATABASE');
  }
  return {
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: readInteger(environment, 'DATABASE_POOL_SIZE', { defaultValue: 10 }),
    host: environment.HOST || '127.0.0.1',
    port: readInteger(environment, 'PORT', { defaultValue: 8080, minimum: 0 }),
    logLevel: environment.LOG_LEVEL || 'info',
    trustedProxies: readTrustedProxies(environment),
    limits: readLimits(environment),
  };
}
