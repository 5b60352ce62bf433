import type { Db } from './database/tables';

type SettingName = 'signingSecret' | 'clockOffsetMs' | 'demoSeeded';

export async function readSetting(db: Db, name: SettingName) {
  const row = await db
    .selectFrom('settings')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}

export async function writeSetting(db: Db, name: SettingName, value: string) {
  await db
    .insertInto('settings')
    .values({ name, value })
    .onConflict(conflict => conflict.column('name').doUpdateSet({ value }))
    .execute();
}
