import { Buffer } from 'buffer'

const READ_CHUNK_BYTES = 96 * 1024

/** The files service in memory. */
export function createFilesStandIn() {
  const chunksByFileName = new Map()
  const sharedFiles = []
  let pickedFile = null
  let isShareCompleted = true

  const readExportFile = (name) => ({ name, bytes: Buffer.concat(chunksByFileName.get(name)) })

  return {
    pickFile: async () => pickedFile,
    async readFile({ bytes }, onChunk) {
      for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
        await onChunk(bytes.subarray(offset, offset + READ_CHUNK_BYTES))
      }
    },
    deleteExportFiles: async () => chunksByFileName.clear(),
    async appendExportFile(fileName, bytes) {
      if (!chunksByFileName.has(fileName)) chunksByFileName.set(fileName, [])
      chunksByFileName.get(fileName).push(bytes)
    },
    async shareExportFiles({ fileNames }) {
      sharedFiles.push(...fileNames.map(readExportFile))
      return isShareCompleted
    },

    // The remaining methods are for tests and the preview.
    /** Sets the file that the picker returns. `content` is text or bytes. */
    setPickedFile(name, content) {
      const bytes = Buffer.from(content)
      pickedFile = { name, size: bytes.length, bytes }
    },
    setIsShareCompleted(nextIsShareCompleted) {
      isShareCompleted = nextIsShareCompleted
    },
    /** Returns `{ name, bytes }` for each file that has reached the share sheet. */
    getSharedFiles: () => sharedFiles,
    /** Returns `{ name, bytes }` for each file of the last export. */
    getExportFiles: () => Array.from(chunksByFileName.keys(), readExportFile)
  }
}
