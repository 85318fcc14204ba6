import { open as openConnection } from '@op-engineering/op-sqlite'

const DATABASE_FILE_NAME = 'yamabiko.sqlite'

/** The SQLite driver. `src/store/db` serializes its calls and manages transactions. */
export function createDatabaseService() {
  let connection = null
  return {
    async open() {
      connection ??= openConnection({ name: DATABASE_FILE_NAME })
    },
    async execute(sql, parameters) {
      const { rows } = await connection.execute(sql, parameters)
      return rows
    }
  }
}
