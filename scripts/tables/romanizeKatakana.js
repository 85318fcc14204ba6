// The readings of the katakana from ァ to ン, in code point order. Small kana start with `x`.
const READINGS = `
  xa a xi i xu u xe e xo o ka ga ki gi ku gu ke ge ko go sa za shi ji su zu se ze so zo
  ta da chi ji xtsu tsu zu te de to do na ni nu ne no ha ba pa hi bi pi fu bu pu he be pe ho bo po
  ma mi mu me mo xya ya xyu yu xyo yo ra ri ru re ro xwa wa i e o n`
  .trim()
  .split(/\s+/)

/** Returns the Hepburn spelling of `kana`, with long vowels written as in kana: トウキョウ gives `toukyou`. */
export function romanizeKatakana(kana) {
  return [...kana]
    .map((character) => READINGS[character.charCodeAt(0) - 'ァ'.charCodeAt(0)])
    .join(' ')
    .replace(/\bn (?=[aiueoy])/g, "n'")
    .replace(/(sh|ch|j)i xy|i x(?=y)/g, '$1')
    .replace(/xtsu (.)/g, (_, consonant) => (consonant === 'c' ? 'tc' : consonant.repeat(2)))
    .replaceAll(' ', '')
}
