import { createHash } from 'node:crypto';

import canonicalize from 'canonicalize';

import { readBackup, writeBackup } from '@/domain/backup/backup-file';
import type { MergeChoices } from '@/domain/backup/merge/plan';
import type { Dataset } from '@/domain/model';
import { mergeBackup } from '@/store/backup/restore';

import { namedZone, type TestDevice } from './device';

const hash = (content: string | Uint8Array) => createHash('sha256').update(content).digest('hex');
export const tools = {
  sha256: async (bytes: Uint8Array) => hash(bytes),
  zone: namedZone('Europe/Paris'),
};

export const BACKUP_TIME = Date.parse('2026-03-11T09:30:00Z');
export const write = async (data: Dataset) =>
  Buffer.from(await writeBackup(data, BACKUP_TIME, tools)).toString();
export const read = (file: string | Uint8Array) =>
  readBackup(new Uint8Array(Buffer.from(file)), tools);

/** As if read from a file. */
export const backupOf = (data: Dataset, createdAt = BACKUP_TIME) => ({ data, createdAt });

/** A well-hashed file around any data, made as the format's documentation says. */
export function sealed(data: unknown, schemaVersion: number) {
  const header = {
    format: 'fragrance-ledger-backup',
    schemaVersion,
    createdAt: '2026-03-11T09:30:00Z',
    sha256: hash(canonicalize(data)!),
  };
  const headerSha256 = schemaVersion > 1 ? hash(canonicalize(header)!) : undefined;
  return JSON.stringify({ ...header, data, headerSha256 }, null, 2);
}

/** The same records in one order, to compare two data sets. */
export function sorted(data: Dataset) {
  const keyOf = (record: { id?: string; key?: string }) => (record.id ?? record.key)!;
  const inOrder = (records: object[]) =>
    [...records].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  const lists = Object.entries(data).map(([name, records]) => [name, inOrder(records)]);
  return Object.fromEntries(lists) as Dataset;
}

export interface Answers {
  deleted?: Iterable<string>;
  keepLevels?: boolean;
}

/** Merges by way of a real backup file. */
export async function mergeInto(device: TestDevice, data: Dataset, answers: Answers = {}) {
  const choices: MergeChoices = {
    deleted: new Set(answers.deleted),
    keepLevels: answers.keepLevels ?? true,
  };
  return mergeBackup(device.store, await read(await write(data)), choices);
}
