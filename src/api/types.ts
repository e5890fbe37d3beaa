import type { components } from './schema';

export type Schemas = components['schemas'];
export type SyncPage = Schemas['SyncPage'];
export type Tombstone = SyncPage['tombstones'][number];
export type ServerEvent = Schemas['Event'];

/** The keys of a sync page that hold rows. */
export type CollectionName = Exclude<
  { [Key in keyof SyncPage]: SyncPage[Key] extends readonly unknown[] ? Key : never }[keyof SyncPage],
  'tombstones'
>;

export type Row<Name extends CollectionName> = SyncPage[Name][number];
export type Account = Row<'accounts'>;
