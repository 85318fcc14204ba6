/** The database service on sqlite-wasm, whose file lives in the browser's origin private file system. */
export function createWorkerDatabase() {
  const worker = new Worker('/sqliteWorker.js', { type: 'module' })

  function callWorker(operationName, ...operationArguments) {
    return new Promise((resolve, reject) => {
      const { port1: replyPort, port2: workerPort } = new MessageChannel()
      replyPort.onmessage = ({ data: { result, errorMessage } }) => {
        replyPort.close()
        if (errorMessage === undefined) resolve(result)
        else reject(new Error(errorMessage))
      }
      worker.postMessage({ operationName, operationArguments }, [workerPort])
    })
  }

  return {
    open: () => callWorker('open'),
    execute: (sql, parameters) => callWorker('execute', sql, parameters),
    deleteFiles: () => callWorker('deleteFiles')
  }
}
