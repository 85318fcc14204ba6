import { emailSchema, MAX_EMAIL_LENGTH } from '@yamabiko/core/sync'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { accountApi } from '../../store/sync/accountApi.js'
import { ActionBar, Button, Card, Screen, ScrollContent, Text, TextField } from '../../ui/index.js'
import { RequestErrorNotice } from './RequestErrorNotice.jsx'

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation()
  const [emailText, setEmailText] = useState(route.params?.email ?? '')
  const [isValidated, setIsValidated] = useState(false)
  const [requestCode, { isLoading, error }] = accountApi.endpoints.requestSignInCode.useMutation()
  const { data: email } = emailSchema.safeParse(emailText)

  async function handleSubmit() {
    setIsValidated(true)
    if (!email || isLoading) return
    const result = await requestCode(email)
    if (!result.error && navigation.isFocused()) navigation.navigate('SignInCode', { email })
  }

  return (
    <Screen
      title={t('sync.signIn.title')}
      leadingAction="back"
      footer={
        <ActionBar>
          <Button label={t('sync.signIn.sendCode')} isLoading={isLoading} onPress={handleSubmit} />
        </ActionBar>
      }
    >
      <ScrollContent>
        <RequestErrorNotice error={error} />
        <Card>
          <Text color="secondaryText">{t('sync.signIn.message')}</Text>
          <TextField
            autoFocus
            label={t('sync.signIn.email')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_EMAIL_LENGTH}
            returnKeyType="send"
            value={emailText}
            error={isValidated && !email && t('sync.signIn.invalidEmail')}
            onChangeText={setEmailText}
            onSubmitEditing={handleSubmit}
          />
        </Card>
      </ScrollContent>
    </Screen>
  )
}
