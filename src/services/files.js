import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker'
import ReactNativeBlobUtil from 'react-native-blob-util'
import Share from 'react-native-share'

import { decodeBase64, encodeBase64 } from './base64.js'

const COPY_FILE_NAME = 'import'
const READ_CHUNK_BYTES = 96 * 1024

// react-native-share's Android file provider exposes the cache directory.
const getExportDirectory = () => `${ReactNativeBlobUtil.fs.dirs.CacheDir}/exports`
const getExportPath = (fileName) => `${getExportDirectory()}/${fileName}`

/** Copies the picked file into a new cache directory, because a content URI has no path that the app may read. */
async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: COPY_FILE_NAME }], destination: 'cachesDirectory' })
  if (copy.status !== 'success') throw new Error(`keepLocalCopy failed: ${copy.copyError}`)
  return decodeURIComponent(copy.localUri.replace('file://', ''))
}

/** The stream has no backpressure, so its chunks wait in a promise chain. A rejection skips the rest of the chain. */
async function streamFile(path, onChunk) {
  const stream = await ReactNativeBlobUtil.fs.readStream(path, 'base64', READ_CHUNK_BYTES)
  return new Promise((resolve, reject) => {
    let lastChunkResult = Promise.resolve()
    stream.onData((text) => {
      lastChunkResult = lastChunkResult.then(() => onChunk(decodeBase64(text)))
      lastChunkResult.catch(reject)
    })
    stream.onError(reject)
    stream.onEnd(() => resolve(lastChunkResult))
    stream.open()
  })
}

export function createFilesService() {
  return {
    /** Resolves to `{ name, size, uri }`, or to null if the user cancels. `name` and `size` can be null. */
    async pickFile() {
      try {
        // There is no type filter, because providers report ADIF and CSV files under arbitrary types.
        const [{ name, size, uri }] = await pick()
        return { name, size, uri }
      } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) return null
        throw error
      }
    },

    /** Awaits `onChunk(bytes)` for each part of the picked `file`, in order. */
    async readFile(file, onChunk) {
      // On Android, keepLocalCopy fails for an empty file.
      if (file.size === 0) return
      const path = await copyToCache(file.uri)
      try {
        await streamFile(path, onChunk)
      } finally {
        await ReactNativeBlobUtil.fs.unlink(path)
      }
    },

    async deleteExportFiles() {
      const { fs } = ReactNativeBlobUtil
      if (await fs.exists(getExportDirectory())) await fs.unlink(getExportDirectory())
    },

    /** Creates the file if needed. `writeStream` is not used: on iOS it reports success after a failed write. */
    async appendExportFile(fileName, bytes) {
      await ReactNativeBlobUtil.fs.appendFile(getExportPath(fileName), encodeBase64(bytes), 'base64')
    },

    /** Resolves to true if the share completed. Many Android apps report a cancellation even after they sent it. */
    async shareExportFiles({ fileNames, mimeType }) {
      const urls = fileNames.map((fileName) => `file://${getExportPath(fileName)}`)
      // On Android, `urls` offers only the apps that accept several files.
      const content = urls.length === 1 ? { url: urls[0] } : { urls }
      const { success } = await Share.open({ ...content, type: mimeType, failOnCancel: false })
      return success
    }
  }
}
