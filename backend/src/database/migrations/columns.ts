import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

export const createTable = (db: Kysely<unknown>, name: string, key: string[]) =>
  db.schema.createTable(name).addPrimaryKeyConstraint(`${name}Key`, key as never[]);

export const required = (column: ColumnDefinitionBuilder) => column.notNull();

export const references = (table: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(`${table}.id`).onDelete('cascade');
