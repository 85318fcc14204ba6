import { createFilesStandIn } from '../standIns/files.js'

function pickFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true })
    input.onchange = input.oncancel = () => {
      resolve(input.files[0] ?? null)
      input.remove()
    }
    document.body.append(input)
    input.click()
  })
}

function downloadFile({ name, bytes }, mimeType) {
  const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
  Object.assign(document.createElement('a'), { href: url, download: name }).click()
  URL.revokeObjectURL(url)
}

/** The files service of the preview: the browser's file dialog is the picker, and a download is the share sheet. */
export function createBrowserFiles() {
  const { deleteExportFiles, appendExportFile, getExportFiles } = createFilesStandIn()
  return {
    pickFile,
    readFile: async (file, onChunk) => onChunk(new Uint8Array(await file.arrayBuffer())),
    deleteExportFiles,
    appendExportFile,
    async shareExportFiles({ mimeType }) {
      for (const file of getExportFiles()) downloadFile(file, mimeType)
      return true
    }
  }
}
