import Encoding from 'encoding-japanese'

import { MAX_RECORD_BYTES } from '../records.js'

export const ENCODINGS = ['utf-8', 'cp932', 'utf-16', 'windows-1252']

// UTF-8 comes first because UTF-8 text can also be valid CP932.
const ENCODINGS_BY_DETECTED_NAME = { UTF8: 'utf-8', SJIS: 'cp932', UTF16: 'utf-16' }

const SAMPLE_BYTE_COUNT = 8192
const BLOCK_BYTE_COUNT = 4096
const BYTES_PER_STEP = 256 * BLOCK_BYTE_COUNT
const MIN_TRAIL_BYTE = 0x40
const SPACE_BYTE = 0x20

const blockBytes = new Uint8Array(BLOCK_BYTE_COUNT)
const blockWords = new Int32Array(blockBytes.buffer)

/** Tests 16 bytes at a time, because a file in plain ASCII is scanned to its end. */
function isAsciiBlock(block) {
  blockBytes.fill(0, block.length).set(block)
  let combinedBits = 0
  const words = blockWords
  for (let index = 0, wordCount = block.length / 4; index < wordCount; index += 4) {
    combinedBits |= words[index] | words[index + 1] | words[index + 2] | words[index + 3]
  }
  return (combinedBits & 0x80808080) === 0
}

/** Returns the first non-ASCII words in `bytes`, however late they come, without cutting a character. */
async function collectNonAsciiSample(bytes, finishStep) {
  const sample = []
  let isInsideWord = false
  for (let offset = 0; offset < bytes.length; offset += BLOCK_BYTE_COUNT) {
    if (offset > 0 && offset % BYTES_PER_STEP === 0) await finishStep()
    const block = bytes.subarray(offset, offset + BLOCK_BYTE_COUNT)
    if (!isInsideWord && isAsciiBlock(block)) continue

    for (let index = 0; index < block.length; index++) {
      const byte = block[index]
      if (byte >= (isInsideWord ? MIN_TRAIL_BYTE : 0x80)) {
        // Only at the start of the file can a word be a byte order mark.
        if (!isInsideWord && offset + index > 0) sample.push(SPACE_BYTE)
        sample.push(byte)
        isInsideWord = true
      } else if (isInsideWord) {
        isInsideWord = false
        if (sample.length >= SAMPLE_BYTE_COUNT) return sample
      }
    }
    // No contact has a word of this length, so it is left out.
    if (sample.length > SAMPLE_BYTE_COUNT + MAX_RECORD_BYTES) return sample.slice(0, sample.lastIndexOf(SPACE_BYTE) + 1)
  }
  return sample
}

/** Returns the member of `ENCODINGS` that `bytes` are written in. Awaits `finishStep()` after each megabyte. */
export async function detectEncoding(bytes, finishStep) {
  const sample = await collectNonAsciiSample(bytes, finishStep)
  if (sample.length === 0) return 'utf-8'
  return ENCODINGS_BY_DETECTED_NAME[Encoding.detect(sample, Object.keys(ENCODINGS_BY_DETECTED_NAME))] ?? 'windows-1252'
}
