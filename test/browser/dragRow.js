/** Presses the pointer on the centre of the `row` locator and moves it `offsetX` pixels, without releasing it. */
export async function dragRow(row, offsetX) {
  const { mouse } = row.page()
  await row.hover()
  const { x, y, width, height } = await row.boundingBox()
  await mouse.down()
  await mouse.move(x + width / 2 + offsetX, y + height / 2, { steps: 8 })
}
