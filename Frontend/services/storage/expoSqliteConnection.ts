import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import { DATABASE_FILE_NAME, type SqlConnection, type SqlValue } from './backends';

export async function openExpoSqliteConnection(): Promise<SqlConnection> {
  // Without useNewConnection, Android shares a cached handle that collecting another wrapper closes.
  const database = await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
  const statementsByText = new Map<string, SQLiteStatement>();

  return {
    executeScript: (script) => database.execAsync(script),
    async executeQuery<Row>(text: string, parameters: readonly SqlValue[]) {
      const statement = statementsByText.get(text) ?? (await database.prepareAsync(text));
      statementsByText.set(text, statement);
      try {
        return await (await statement.executeAsync<Row>([...parameters])).getAllAsync();
      } catch (error) {
        statementsByText.delete(text);
        // Finalizing a failed statement reports the failure again, with a less specific message.
        await Promise.allSettled([statement.finalizeAsync()]);
        throw error;
      }
    },
    async close() {
      for (const statement of statementsByText.values()) await statement.finalizeAsync();
      statementsByText.clear();
      await database.closeAsync();
    },
  };
}
