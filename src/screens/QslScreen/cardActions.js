/** How each action of `getQslChanges` looks. `background` and `foreground` are colour tokens. */
export const APPEARANCE_BY_ACTION = {
  markSent: { icon: 'email-check-outline', background: 'success', foreground: 'onSuccess' },
  markReceived: { icon: 'check-decagram-outline', background: 'primary', foreground: 'onPrimary' },
  dequeue: { icon: 'email-off-outline', background: 'error', foreground: 'onError' },
  enqueue: { icon: 'undo-variant', background: 'tertiary', foreground: 'onTertiary' },
  markNotReceived: { icon: 'undo-variant', background: 'tertiary', foreground: 'onTertiary' }
}

/** `swipe` is keyed by the direction of the finger: left adds a mark, and right takes the card out of the segment. */
export const ACTIONS_BY_SEGMENT = {
  queued: { swipe: { left: 'markSent', right: 'dequeue' }, batch: ['markSent', 'markReceived', 'dequeue'] },
  sent: { swipe: { left: 'markReceived', right: 'enqueue' }, batch: ['markReceived', 'enqueue'] },
  received: { swipe: { left: 'markSent', right: 'markNotReceived' }, batch: ['markSent', 'markNotReceived'] }
}
