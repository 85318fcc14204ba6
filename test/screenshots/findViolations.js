import { createRequire } from 'node:module'

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js')

// The rules on labels and contrast. axe's other rules concern HTML structure, which a phone does not have.
const RULE_IDS = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt'
]

function describeViolation(ruleId, { html, any: [failedCheck] }) {
  const markup = html.replace(/ (class|style|dir)="[^"]*"/g, '').slice(0, 160)
  return `${ruleId}: ${markup} ${failedCheck?.message ?? ''}`
}

/** Runs axe-core on `page` and returns one line of text for each distinct violation. */
export async function findViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.addScriptTag({ path: AXE_PATH })
  const violations = await page.evaluate(async (ruleIds) => {
    const results = await window.axe.run({ exclude: '#system-bars' }, { runOnly: ruleIds, resultTypes: ['violations'] })
    return results.violations
  }, RULE_IDS)
  return [...new Set(violations.flatMap(({ id, nodes }) => nodes.map((node) => describeViolation(id, node))))]
}
