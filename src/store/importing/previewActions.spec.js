import { MAX_IMPORT_BYTES } from '@yamabiko/core/formats'

import { createDistinctInputs } from '../../../test/fixtures/createDistinctInputs.js'
import { createHamlogText } from '../../../test/fixtures/logFiles.js'
import { openTransferStore } from '../../../test/store/openTransferStore.js'
import { readImportFile } from './previewActions.js'

describe('readImportFile', () => {
  test('joins the chunks of a long file', async () => {
    const { store } = await openTransferStore()
    const bytes = Buffer.from(createHamlogText(createDistinctInputs(3000)))
    expect(bytes.equals(await store.dispatch(readImportFile({ size: bytes.length, bytes })))).toBe(true)
  })

  test('refuses an oversized file without reading it', async () => {
    const { store } = await openTransferStore()
    const result = store.dispatch(readImportFile({ size: MAX_IMPORT_BYTES + 1 }))
    await expect(result).rejects.toMatchObject({ code: 'fileTooLarge' })
  })

  test('refuses an oversized file whose size was unknown', async () => {
    const { store } = await openTransferStore()
    const result = store.dispatch(readImportFile({ size: null, bytes: Buffer.alloc(MAX_IMPORT_BYTES + 1) }))
    await expect(result).rejects.toMatchObject({ code: 'fileTooLarge' })
  })

  test('rejects a file that ends before its stated size', async () => {
    const { store } = await openTransferStore()
    const result = store.dispatch(readImportFile({ size: 100, bytes: Buffer.alloc(99) }))
    await expect(result).rejects.toMatchObject({ code: 'fileTruncated' })
  })
})

describe('previewImport', () => {
  test('writes nothing', async () => {
    const { previewFile, listQsos } = await openTransferStore()
    const { plan } = await previewFile(createHamlogText([{}]))
    expect(plan.newRows).toHaveLength(1)
    expect(await listQsos()).toEqual([])
  })
})
