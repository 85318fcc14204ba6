import { getBureauSortKey, getQslManager } from './bureauOrder.js'

function sortCallsigns(callsigns) {
  const getKey = (callsign) => getBureauSortKey({ callsign })
  return [...callsigns].sort((first, second) => (getKey(first) < getKey(second) ? -1 : 1))
}

describe('getBureauSortKey', () => {
  test.each([
    ['call area 0 follows call area 9', ['JA1ZZZ', 'JA9AAA', 'JA0AAA']],
    ['prefix letters outrank the call area', ['JA0AAA', 'JD1AAA', 'JE1AAA', 'JH0AAA', 'JS1AAA']],
    ['7J to 7N follow JS and precede 8J to 8N', ['JS6ZZZ', '7J1AAA', '7K1AAA', '7N4AAA', '8J1A', '8J0A', '8N1A']],
    ['foreign cards come last, by prefix', ['8N3A', '9M2AA', 'DL1AA', 'HL2AA', 'JT1AA', 'W1AW']],
    ['a portable form sorts under its home callsign', ['JA1AAA', 'KH6/JA1BBB', 'JA1CCC/0', 'JA1DDD']]
  ])('%s', (_, expectedOrder) => {
    expect(sortCallsigns([...expectedOrder].reverse())).toEqual(expectedOrder)
  })

  test('a card for a manager sorts under the manager', () => {
    expect(getBureauSortKey({ callsign: 'T88AB', remarks: '@JA3QRG' })).toBe(getBureauSortKey({ callsign: 'JA3QRG' }))
  })
})

describe('getQslManager', () => {
  test.each(['@JA3QRG', 'パラオ@JA3QRG 73', 'tnx, QSL via ja3qrg', 'QSL VIA: JA3QRG.'])('reads %s', (remarks) => {
    expect(getQslManager({ remarks })).toBe('JA3QRG')
  })

  test('reads an imported QSL_VIA', () => {
    expect(getQslManager({ sourceFields: { adif: { QSL_VIA: 'W3HNK' } } })).toBe('W3HNK')
  })

  test.each([null, 'via JP1YIU repeater', 'taro@ja1abc.example', '@100W', '@PM95VQ', 'QSL via JARL'])(
    'finds no manager in %s',
    (remarks) => {
      expect(getQslManager({ remarks })).toBeNull()
    }
  )
})
