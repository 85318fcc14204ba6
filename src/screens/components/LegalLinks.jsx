import { useTranslation } from 'react-i18next'

import { useServices } from '../hooks/useServices.js'
import { ExternalLinks } from './ExternalLinks.jsx'

export function LegalLinks() {
  const { t } = useTranslation()
  const { config } = useServices()
  return (
    <ExternalLinks
      links={[
        { label: t('subscription.terms'), url: config.termsUrl },
        { label: t('subscription.privacy'), url: config.privacyUrl }
      ]}
    />
  )
}
