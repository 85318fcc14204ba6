import { createStoredQso } from '../../test/fixtures/createStoredQso.js'
import { editQso, getQslChanges, QSL_ROUTES, QSL_SENT_STATES } from '../index.js'
import { editCard, revertCardEdit } from './cardEdits.js'

const NOW_MS = Date.parse('2026-02-01T00:00:00.000Z')

function createQso(overrides) {
  const input = { qslSentDate: '2026-01-10', qslRcvdDate: '2026-01-20', ...overrides }
  return createStoredQso(input, '2026-01-25T00:00:00.000Z')
}

function createEdit(previousCard, action) {
  return { previousCard, editedCard: editCard(previousCard, getQslChanges(action, '2026-02-01'), NOW_MS) }
}

test.each(['markSent', 'enqueue', 'dequeue', 'markReceived', 'markNotReceived'])(
  'editCard agrees with editQso on %s from every QSL state',
  (action) => {
    const changes = getQslChanges(action, '2026-02-01')
    const qsos = QSL_ROUTES.flatMap((qslRoute) =>
      QSL_SENT_STATES.flatMap((qslSent) => [true, false].map((qslRcvd) => createQso({ qslRoute, qslSent, qslRcvd })))
    )

    expect(qsos.map((qso) => editCard(qso, changes, NOW_MS))).toEqual(qsos.map((qso) => editQso(qso, changes, NOW_MS)))
  }
)

test('a revert restores every value with a greater updatedAt', () => {
  const edit = createEdit(createQso({ qslSent: 'sent' }), 'enqueue')

  expect(revertCardEdit(edit.editedCard, edit, NOW_MS)).toEqual({
    ...edit.previousCard,
    updatedAt: '2026-02-01T00:00:00.001Z'
  })
})

test('a revert of the sent mark keeps a later received mark', () => {
  const edit = createEdit(createQso(), 'markSent')
  const { editedCard: storedCard } = createEdit(edit.editedCard, 'markReceived')

  expect(revertCardEdit(storedCard, edit)).toMatchObject({ qslSent: 'queued', qslSentDate: null, qslRcvd: true })
})

test('a revert of the received mark keeps a later sent mark', () => {
  const edit = createEdit(createQso(), 'markReceived')
  const { editedCard: storedCard } = createEdit(edit.editedCard, 'markSent')

  expect(revertCardEdit(storedCard, edit)).toMatchObject({ qslSent: 'sent', qslRcvd: false, qslRcvdDate: null })
})
