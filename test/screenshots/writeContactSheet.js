const SHEET_CSS = `
  body { display: grid; gap: 12px; width: max-content; margin: 0; padding: 12px; background: #7c8399 }
  div { display: flex; gap: 12px; justify-content: space-around }`

/** Uses the blank `page` to write `images` (`{ width, png }`) side by side, one row for each width. */
export async function writeContactSheet(page, images, outputPath) {
  const widths = [...new Set(images.map((image) => image.width))]
  const formatImage = ({ png }) => `<img src="data:image/png;base64,${png.toString('base64')}">`
  const rows = widths.map((width) => images.filter((image) => image.width === width).map(formatImage))
  await page.setContent(
    `<!doctype html><style>${SHEET_CSS}</style>${rows.map((row) => `<div>${row.join('')}</div>`).join('')}`
  )
  await page.locator('body').screenshot({ path: outputPath })
}
