import { extractSignInCode, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@yamabiko/core/sync'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import { accountApi } from '../../store/sync/accountApi.js'
import { ActionBar, Button, Card, Notice, Screen, ScrollContent, Text, TextField } from '../../ui/index.js'
import { getSyncErrorMessage } from '../components/syncLabels.js'
import { AccountSwitchDialog } from './AccountSwitchDialog.jsx'
import { RequestErrorNotice } from './RequestErrorNotice.jsx'
import { ResendCodeButton } from './ResendCodeButton.jsx'

export function SignInCodeScreen({ navigation, route }) {
  const { email } = route.params
  const { t } = useTranslation()
  const [code, setCode] = useState('')
  const [resendCount, setResendCount] = useState(0)
  const [verifyCode, verification] = accountApi.endpoints.verifySignInCode.useMutation()
  const [requestCode, codeRequest] = accountApi.endpoints.requestSignInCode.useMutation()
  const isCodeRefused = verification.error?.status === 401

  function returnToSync() {
    verification.reset()
    navigation.popTo('Sync')
  }

  async function submitCode(completeCode) {
    codeRequest.reset()
    const { data: accountSwitch, error } = await verifyCode({ email, code: completeCode })
    if (error?.status === 401) setCode('')
    else if (accountSwitch) Keyboard.dismiss()
    else if (!error) returnToSync()
  }

  function handleChangeText(text) {
    const newCode = extractSignInCode(text)
    if (verification.isLoading || newCode === code) return
    setCode(newCode)
    if (newCode.length === SIGN_IN_CODE_LENGTH) submitCode(newCode)
  }

  async function resendCode() {
    const { error } = await requestCode(email)
    if (error) return
    verification.reset()
    setCode('')
    setResendCount(resendCount + 1)
  }

  return (
    <Screen
      title={t('sync.code.title')}
      leadingAction="back"
      footer={
        <ActionBar>
          <Button
            label={t('sync.code.submit')}
            isLoading={verification.isLoading}
            isDisabled={code.length < SIGN_IN_CODE_LENGTH}
            onPress={() => submitCode(code)}
          />
        </ActionBar>
      }
    >
      <ScrollContent>
        <RequestErrorNotice error={codeRequest.error ?? (isCodeRefused ? null : verification.error)} />
        {codeRequest.isSuccess && <Notice tone="success" message={t('sync.code.resent')} />}
        <Card>
          <View accessible>
            <Text color="secondaryText">{t('sync.code.sentTo')}</Text>
            <Text variant="bodyStrong">{email}</Text>
          </View>
          <TextField
            autoFocus
            label={t('sync.code.label')}
            textVariant="monoDisplay"
            inputMode="numeric"
            autoComplete="one-time-code"
            value={code}
            hint={t('sync.code.hint', { minuteCount: SIGN_IN_CODE_LIFETIME_MINUTES })}
            error={isCodeRefused && getSyncErrorMessage(verification.error, t)}
            onChangeText={handleChangeText}
          />
        </Card>
        <ResendCodeButton
          key={resendCount}
          isAvailableNow={verification.error?.code === 'expiredCode'}
          isLoading={codeRequest.isLoading}
          onPress={resendCode}
        />
        <Button variant="text" label={t('sync.code.changeEmail')} onPress={() => navigation.goBack()} />
      </ScrollContent>
      {verification.data && <AccountSwitchDialog accountSwitch={verification.data} onClose={returnToSync} />}
    </Screen>
  )
}
