import { useStyles } from '../styles/useStyles.js'
import { Text } from './Text.jsx'

/** The heading above a group of ListRows. */
export function SectionTitle({ title }) {
  const styles = useStyles(createStyles)
  return (
    <Text role="heading" variant="heading" color="primary" style={styles.title}>
      {title}
    </Text>
  )
}

const createStyles = ({ spacing }) => ({
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm }
})
