export const createCardRowStyles = ({ colors, spacing }) => ({
  container: { borderBottomWidth: 1, borderBottomColor: colors.divider, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface
  },
  selectedRow: { backgroundColor: colors.primaryContainer },
  swipeAction: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '50%', padding: spacing.md },
  swipeLabel: { flexShrink: 1 },
  checkInState: { alignItems: 'center', maxWidth: '35%' }
})
