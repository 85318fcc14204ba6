import { ScrollView, View } from 'react-native'

import { useStyles } from '../styles/useStyles.js'
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton.jsx'
import { IconHeading } from './IconHeading.jsx'

/** Fills a screen with an IconHeading and the next actions, which are the `children`. */
export function EmptyState({ children, ...headingProps }) {
  const styles = useStyles(createStyles)
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <IconHeading {...headingProps} />
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  )
}

const createStyles = ({ spacing }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    paddingBottom: FLOATING_BUTTON_CLEARANCE
  },
  actions: { width: '100%', maxWidth: 320, gap: spacing.xs }
})
