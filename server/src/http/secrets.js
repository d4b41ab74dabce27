import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** For values from generateToken, which are too random to guess from their hash. */
export function hashToken(token) {
  return hash('sha256', token, 'base64url');
}

/** A keyed hash, for short codes and signatures. `purpose` keeps different uses apart. */
export function signValue({ secretKey }, purpose, value) {
  return createHmac('sha256', secretKey).update(`${purpose}\n${value}`).digest('base64url');
}

export function areSecretsEqual(first, second) {
  return timingSafeEqual(hash('sha256', first, 'buffer'), hash('sha256', second, 'buffer'));
}
