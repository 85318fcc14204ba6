import pg from 'pg'

import { createTestDatabase } from '../../test/server/createTestDatabase.js'
import { createDatabaseIfMissing, getDevDatabaseUrl, replaceDatabaseName } from './localDatabase.js'

describe('getDevDatabaseUrl', () => {
  test('prefers DATABASE_URL', () => {
    const databaseUrl = 'postgresql://db.example/log'
    expect(getDevDatabaseUrl({ DATABASE_URL: databaseUrl, PGHOST: 'other.example' })).toBe(databaseUrl)
  })

  test('follows the PG variables', () => {
    const connectionString = getDevDatabaseUrl({ PGHOST: 'db.example', PGUSER: 'taro', PGDATABASE: 'log' })
    const { host, user, database } = new pg.Client({ connectionString })
    expect({ host, user, database }).toEqual({ host: 'db.example', user: 'taro', database: 'log' })
  })
})

describe('replaceDatabaseName', () => {
  test.each([
    [
      'postgres://taro:pw@db.example:5433/old?sslmode=require',
      'postgres://taro:pw@db.example:5433/new?sslmode=require'
    ],
    ['postgresql://taro@/old?host=/tmp', 'postgresql://taro@/new?host=/tmp'],
    ['postgresql://db.example', 'postgresql://db.example/new']
  ])('changes only the name in %s', (databaseUrl, expectedUrl) => {
    expect(replaceDatabaseName(databaseUrl, 'new')).toBe(expectedUrl)
  })
})

describe('createDatabaseIfMissing', () => {
  test('creates the database on the first call only', async () => {
    const { databaseUrl, dropDatabase } = await createTestDatabase()
    await dropDatabase()

    await createDatabaseIfMissing(databaseUrl)
    await createDatabaseIfMissing(databaseUrl)

    await expect(dropDatabase()).resolves.toBeUndefined()
  })
})
