import { useTranslation } from 'react-i18next'
import { Linking, View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Text, Touchable, useSnackbar } from '../../ui/index.js'

/** A centred row of small `links` (`{ label, url }`) that open in the browser. A link without a `url` is left out. */
export function ExternalLinks({ links }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const showSnackbar = useSnackbar()
  const visibleLinks = links.filter(({ url }) => url)
  if (visibleLinks.length === 0) return null

  function openLink(url) {
    Linking.openURL(url).catch(() => showSnackbar({ message: t('subscription.linkError', { url }) }))
  }

  return (
    <View style={styles.row}>
      {visibleLinks.map(({ label, url }) => (
        <Touchable key={label} role="link" style={styles.link} onPress={() => openLink(url)}>
          <Text variant="label" color="secondaryText" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const createStyles = ({ spacing, radii, sizes }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md
  },
  label: { textDecorationLine: 'underline' }
})
