import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles.js'
import { Card, IconHeading, ListRow, Screen, ScrollContent, SectionTitle, Text } from '../../ui/index.js'
import { ExternalLinks } from '../components/ExternalLinks.jsx'
import { LegalLinks } from '../components/LegalLinks.jsx'
import { useServices } from '../hooks/useServices.js'

// Each `name` is the heading of a section in NOTICE.md.
const CREDITS_BY_SECTION = {
  data: [
    { name: 'Amateur Radio Country Files', descriptionKey: 'prefixes' },
    { name: 'Unicode CLDR', descriptionKey: 'countryNames' },
    { name: 'TrustedQSL', descriptionKey: 'areaCodes' },
    { name: 'Japan Post', descriptionKey: 'municipalities' },
    { name: 'OpenStreetMap', descriptionKey: 'openStreetMap' },
    { name: 'GeoNames', descriptionKey: 'geoNames' },
    { name: 'EGM96', descriptionKey: 'geoid' }
  ],
  software: [
    { name: 'Roboto Mono', descriptionKey: 'font' },
    { name: 'Roboto Slab', descriptionKey: 'font' },
    { name: 'Material Design Icons', descriptionKey: 'icons' }
  ]
}

export function AboutScreen({ navigation }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { config } = useServices()
  return (
    <Screen title={t('settings.about.title')} leadingAction="back">
      <ScrollContent isPadded={false}>
        <View style={styles.introduction}>
          <IconHeading
            icon="radio-tower"
            title={t('common.appName')}
            message={t('about.version', { version: config.appVersion })}
          />
          <LegalLinks />
          <Card title={t('about.sections.services')} style={styles.services}>
            <Text variant="caption">{t('lookup.micNotice')}</Text>
            <Text variant="caption">{t('about.weatherCredit')}</Text>
            <Text variant="caption">{t('about.mapCredit')}</Text>
            <ExternalLinks
              links={[
                { label: 'Open-Meteo.com', url: 'https://open-meteo.com/' },
                { label: 'Mapbox', url: 'https://www.mapbox.com/about/maps/' },
                { label: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' }
              ]}
            />
          </Card>
        </View>
        {Object.entries(CREDITS_BY_SECTION).map(([section, credits]) => (
          <Fragment key={section}>
            <SectionTitle title={t(`about.sections.${section}`)} />
            {credits.map(({ name, descriptionKey }) => (
              <ListRow
                key={name}
                title={name}
                description={t(`about.credits.${descriptionKey}`)}
                onPress={() => navigation.navigate('License', { name })}
              />
            ))}
          </Fragment>
        ))}
        <ListRow title={t('about.openSource')} onPress={() => navigation.navigate('License')} />
      </ScrollContent>
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  introduction: { paddingHorizontal: spacing.md, paddingTop: spacing.xl },
  services: { gap: spacing.sm, marginTop: spacing.md, paddingBottom: spacing.xs }
})
