import { Refusal } from '../../domain/Refusal';
import type { Connection } from './connection';
import bundled from './migrations/migrations';
import { transact } from './transact';

const SCRIPTS: string[] = Object.values(bundled.migrations);

/** Applies each missing migration in a transaction of its own. `user_version` counts them. */
export async function migrate(connection: Connection): Promise<void> {
  const [row] = await connection.execute('PRAGMA user_version');
  const applied = Number(row.user_version);
  if (applied > SCRIPTS.length) {
    throw new Refusal('Your quotes were saved by a newer version. Update the app to open them.');
  }
  for (let version = applied + 1; version <= SCRIPTS.length; version++) {
    await transact(connection, async () => {
      for (const statement of SCRIPTS[version - 1].split('--> statement-breakpoint')) {
        await connection.execute(statement.trim());
      }
      await connection.execute(`PRAGMA user_version = ${version}`);
    });
  }
}
