import { access, constants, mkdir } from 'node:fs/promises';
import type { Pool } from 'pg';
import { serializeError } from './logger';

function createConfigurationError(problem: string, cause: unknown): Error {
  const { message, code } = serializeError(cause);
  return new Error(`Invalid configuration\n${problem}: ${message || String(code)}`, { cause });
}

export async function assertDatabaseReachable(pool: Pool): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    throw createConfigurationError('DATABASE_URL: cannot connect', error);
  }
}

export async function ensureMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (error) {
    throw createConfigurationError('MEDIA_DIRECTORY: not a writable directory', error);
  }
}
