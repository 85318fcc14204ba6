import { saveStationProfile } from '../../../src/store/settings/settingsSlice.js'
import { openFormInApp } from '../../browser/createFormDriver.js'

const RADIO_ID = '0198c0de-0000-7000-8000-000000000001'
const DELETED_ANTENNA_ID = '0198c0de-0000-7000-8000-000000000002'

const createSeed = () => ({
  isOnline: false,
  actions: [saveStationProfile({ myCallsign: 'JA1QRP/1', defaultQth: '東京都八王子市' })],
  presets: [
    { kind: 'radio', name: 'IC-705', id: RADIO_ID },
    { kind: 'radio', name: 'FT-818ND' },
    { kind: 'antenna', name: 'End-fed wire' }
  ],
  blacklistEntries: [{ callsign: 'JR6QRZ', reason: 'QRM' }],
  qsos: [
    { callsign: 'JA1ABC', name: '山田', theirQth: '東京都千代田区', datetimeUtc: new Date().toISOString() },
    { callsign: 'JE3ABC', name: '田中', theirQth: '京都府宇治市', datetimeUtc: '2026-03-01T01:00:00.000Z' },
    { callsign: 'JE3ABC', qslSent: 'sent', qslRcvd: true },
    { callsign: 'JH8ABC', theirQth: '北海道北見市', frequencyMhz: '14.060' },
    { callsign: 'JR6QRZ', name: '比嘉', theirQth: '沖縄県那覇市', frequencyMhz: '21.210', qslRoute: 'none' }
  ]
})

async function startRun(openApp) {
  const form = await openFormInApp(await openApp(createSeed()))
  await form.enterSignal('7.025', 'CW')
  await form.callsignField.fill('7K1QRC')
  await form.callsignField.press('Enter')
  await form.waitForSaved('7K1QRC')
  return form
}

export async function showFirstContact({ openApp, captureState }) {
  const { t, pressButton, pressSave, callsignField, getField, enterSignal } = await openFormInApp(await openApp())
  await captureState('first-contact')

  await getField('entry.fields.rstRcvd').fill('5')
  await pressSave()
  await captureState('errors')

  await enterSignal('8.5', t('common.otherMode'))
  await callsignField.fill('KH6/JA1ABCD/QRP')
  await getField('entry.fields.rstRcvd').fill('-12')
  await captureState('out-of-band-long-callsign')

  await pressButton(t('common.close'))
  await captureState('discard-question')
}

export async function showRun({ openApp, captureState }) {
  const { callsignField, getSuggestion, getField } = await startRun(openApp)
  await callsignField.fill('ABC')
  await getSuggestion('JH8ABC').waitFor()
  await captureState('suggestions')

  await callsignField.fill('QRZ')
  await getSuggestion('JR6QRZ').click()
  await getField('common.fields.name').focus()
  await captureState('blacklisted-station')
}

export async function showSaveProblems({ openApp, captureState }) {
  const { page, t, callsignField, pressSave, pressButton, callService } = await startRun(openApp)
  await callsignField.fill('7K1QRC')
  await pressSave()
  await page.getByText(t('entry.duplicate.title')).waitFor()
  await captureState('duplicate-question')

  await callService('database', 'setFault', 'diskFull')
  await pressButton(t('entry.duplicate.confirm'))
  await page.getByText(t('entry.notSaved')).waitFor()
  await captureState('failed-write')
}

export async function showEditors({ openApp, captureState }) {
  const { t, pressButton, getField, callsignField, waitForSaved } = await startRun(openApp)
  await pressButton(t('entry.editors.time'))
  await getField('entry.fields.date', { timeZone: 'UTC' }).fill('2026-11-03')
  await getField('entry.fields.time').fill('0932')
  await callsignField.fill('JF2QRE/2')
  await callsignField.press('Enter')
  await waitForSaved('JF2QRE/2')
  await captureState('copying-from-paper')

  await pressButton(t('entry.editors.qsl'))
  await captureState('qsl-editor')
}

export async function showSections({ openApp, captureState }) {
  const { page, t, pressButton, getField } = await startRun(openApp)
  await pressButton(t('common.fields.myStation'))
  await getField('entry.fields.myGrid').fill('PM9')
  await getField('common.fields.weather').fill('Clear 8°C')
  await getField('entry.fields.myAltitudeM').fill('599')
  await captureState('my-station')

  await page.getByRole('button', { name: t('common.fields.myStation'), expanded: true }).click()
  await pressButton(t('common.fields.equipment'))
  await page.getByRole('radio', { name: 'IC-705' }).click()
  await getField('entry.fields.powerW').fill('5')
  await pressButton(t('common.fields.remarks'))
  await getField('common.fields.remarks').fill('高尾山の山頂から。QSB が深い。')
  await captureState('equipment-and-remarks')
}

export async function showAreaPicker({ openApp, captureState }) {
  const { page, t, pressButton } = await openFormInApp(await openApp())
  await pressButton(t('entry.area.open.their'))
  await captureState('area-picker-empty')

  const searchField = page.getByRole('searchbox', { name: t('entry.area.search') })
  await searchField.fill('かわ')
  await captureState('area-picker')

  await searchField.fill('zzz')
  await captureState('area-picker-no-match')
}

export async function showDraft({ openApp, captureState }) {
  const { page, t, callsignField, getField, restartApp, openNewForm, openTab, pressButton } = await startRun(openApp)
  await callsignField.fill('JE3QRM')
  await getField('entry.fields.theirQth').fill('大阪府大阪市北区')
  await restartApp()
  await openNewForm()
  await captureState('restored-draft')

  await restartApp()
  await openTab('Lookup')
  await page.getByRole('searchbox').last().fill('VK2QRB')
  await page.keyboard.press('Enter')
  await pressButton(t('lookup.newQso'))
  await captureState('draft-conflict')
}

export async function showEdit({ openApp, captureState }) {
  const importedQso = {
    callsign: 'JE3ABC/3',
    frequencyMhz: null,
    band: '40m',
    rstSent: '59+20',
    name: 'Maximilian Alexander Montgomery-Featherstonehaugh',
    theirQth: '京都府相楽郡南山城村 道の駅お茶の京都みなみやましろ村',
    theirAreaCode: '22008',
    radioPresetId: RADIO_ID,
    antennaPresetId: DELETED_ANTENNA_ID
  }
  const seed = createSeed()
  const { t, pressButton } = await openApp({ ...seed, qsos: [...seed.qsos, importedQso] })
  await pressButton(/JE3ABC\/3/)
  await pressButton(t('common.edit'))
  await captureState('edit')
}

export async function showReadError({ openApp, captureState }) {
  const { page, t, pressButton, callService } = await openApp()
  await page.getByText(t('log.empty.title')).waitFor()
  await callService('database', 'setFault', 'read')
  await pressButton(t('log.empty.add'))
  await captureState('read-error')
}

export async function showPickers({ openApp, captureState }) {
  const { t, pressButton, getField } = await openFormInApp(await openApp())
  await pressButton(t('entry.showAllOptions', { label: t('common.fields.band') }))
  await captureState('all-bands')

  await pressButton(t('entry.editors.time'))
  await getField('entry.fields.date', { timeZone: 'UTC' }).fill(`${new Date().getFullYear() + 1}-12-31`)
  await getField('entry.fields.time').fill('0932')
  await captureState('future-time')

  await pressButton(t('common.openClock', { label: t('entry.fields.time') }))
  await captureState('time-picker')
}

export async function showStationHistory({ openApp, captureState }) {
  const { page, t, pressButton, callsignField, queryDatabase } = await openFormInApp(await openApp(createSeed()))
  await callsignField.fill('JE3ABC')
  await pressButton(new RegExp(t('entry.station.callArea', { callArea: 3 })))
  await page.getByText(t('log.history.title', { callsign: 'JE3ABC' })).waitFor()
  await captureState('station-history')

  await queryDatabase('DELETE FROM qsos')
  await pressButton(/京都府宇治市/)
  await page.getByText(t('detail.missing.message')).waitFor()
  await captureState('deleted-contact')
}
