import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'

import { Card, ListRow, Screen, ScrollContent, Text } from '../../ui/index.js'
import { LICENSE_PARAGRAPHS, LICENSES } from './licenses.generated.js'

/** The licence text of `route.params.name`, or without params the list of open-source packages. */
export function LicenseScreen({ navigation, route }) {
  const { t } = useTranslation()
  const name = route.params?.name
  return (
    <Screen title={t(name ? 'about.license' : 'about.openSource')} leadingAction="back">
      {name ? (
        <LicenseText name={name} />
      ) : (
        <PackageList onOpen={(packageName) => navigation.push('License', { name: packageName })} />
      )}
    </Screen>
  )
}

function LicenseText({ name }) {
  const { paragraphIndexes } = LICENSES.find((license) => license.name === name)
  return (
    <ScrollContent>
      <Card title={name}>
        {paragraphIndexes.map((paragraphIndex, index) => (
          <Text key={index} variant="caption" selectable>
            {LICENSE_PARAGRAPHS[paragraphIndex]}
          </Text>
        ))}
      </Card>
    </ScrollContent>
  )
}

function PackageList({ onOpen }) {
  return (
    <FlashList
      data={LICENSES.filter(({ isPackage }) => isPackage)}
      keyExtractor={({ name }) => name}
      renderItem={({ item }) => (
        <ListRow title={item.name} description={item.licenseId} onPress={() => onOpen(item.name)} />
      )}
    />
  )
}
