import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { useGetOfferQuery } from '../../store/entitlement/entitlementApi.js'
import { selectIsPremium } from '../../store/entitlement/entitlementSlice.js'
import { useStyles } from '../../styles/useStyles.js'
import { IconHeading, Screen, ScrollContent, Text, useSnackbar } from '../../ui/index.js'
import { LegalLinks } from '../components/LegalLinks.jsx'
import { FeatureList } from './FeatureList.jsx'
import { SubscriptionActions } from './SubscriptionActions.jsx'
import { SubscriptionNotice } from './SubscriptionNotice.jsx'
import { useStoreActions } from './useStoreActions.js'

function getOfferOutcome({ data, isError, isFetching }) {
  if (isFetching) return null
  if (isError) return 'billingUnreachable'
  return data === null ? 'notOnSale' : null
}

export function SubscriptionScreen({ navigation }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const showSnackbar = useSnackbar()
  const isPremium = useSelector(selectIsPremium)
  const offerQuery = useGetOfferQuery(undefined, { skip: isPremium })
  const { runAction, runningAction, outcome } = useStoreActions()
  const wasPremiumRef = useRef(isPremium)
  const scrollViewRef = useRef(null)

  // A purchase, a restore or an approved pending payment returns the user to the action that was locked.
  useEffect(() => {
    if (isPremium && !wasPremiumRef.current && navigation.isFocused()) {
      showSnackbar({ message: t('subscription.activated') })
      navigation.goBack()
    }
    wasPremiumRef.current = isPremium
  }, [isPremium, navigation, showSnackbar, t])

  useEffect(() => {
    if (outcome) scrollViewRef.current.scrollTo({ y: 0 })
  }, [outcome])

  return (
    <Screen
      title={t('subscription.title')}
      leadingAction="close"
      footer={
        <SubscriptionActions
          isPremium={isPremium}
          offerQuery={offerQuery}
          runningAction={runningAction}
          onAction={runAction}
        />
      }
    >
      <ScrollContent ref={scrollViewRef}>
        <SubscriptionNotice outcome={outcome ?? getOfferOutcome(offerQuery)} onManage={() => runAction('manage')} />
        <View style={styles.heading}>
          <IconHeading
            icon="image-filter-hdr"
            tone="accent"
            title={t('subscription.heading')}
            message={t('subscription.pitch')}
          />
        </View>
        <FeatureList />
        <View style={styles.terms}>
          <Text variant="label" color="secondaryText" isCentered>
            {t('subscription.renewalTerms')}
          </Text>
          <LegalLinks />
        </View>
      </ScrollContent>
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  heading: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  terms: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, marginBottom: -spacing.xl }
})
