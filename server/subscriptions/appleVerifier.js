import {
  APIError,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationStatus
} from '@apple/app-store-server-library'

import { createEntitlement, InvalidReceiptError, STORE_TIMEOUT_MS } from './receipts.js'

// App Review and TestFlight buy in the sandbox. The library's other environments skip the signature check.
const API_URL_BY_ENVIRONMENT = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com'
}
const UNKNOWN_TRANSACTION_ERRORS = [APIError.INVALID_TRANSACTION_ID, APIError.TRANSACTION_ID_NOT_FOUND]

function convertVerificationError(error) {
  if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw error
  throw new InvalidReceiptError(`The signed transaction failed verification: ${VerificationStatus[error.status]}`)
}

function convertApiError(error) {
  if (UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError)) {
    throw new InvalidReceiptError('The App Store does not know the transaction')
  }
  if (!error.httpStatusCode) throw error
  throw new Error(`The App Store returned status ${error.httpStatusCode} with errorCode ${error.apiError}`)
}

/**
 * Returns the verifier of App Store receipts, which are StoreKit 2 signed transactions.
 * `enableOnlineChecks` asks Apple whether a certificate of the receipt's chain is revoked.
 */
export function createAppleVerifier({
  bundleId,
  productId,
  credentials: { appAppleId, issuerId, keyId, privateKey, rootCertificates },
  enableOnlineChecks,
  fetchImplementation
}) {
  // The library's own request has no timeout. `makeFetchRequest` is its extension point.
  class ApiClient extends AppStoreServerAPIClient {
    constructor(environment) {
      super(privateKey, keyId, issuerId, bundleId, environment)
      this.apiUrl = API_URL_BY_ENVIRONMENT[environment]
    }

    makeFetchRequest(path, queryParameters, method, body, headers) {
      const signal = AbortSignal.timeout(STORE_TIMEOUT_MS)
      return fetchImplementation(`${this.apiUrl}${path}?${queryParameters}`, { method, body, headers, signal })
    }
  }

  const [production, sandbox] = [Environment.PRODUCTION, Environment.SANDBOX].map((environment) => ({
    client: new ApiClient(environment),
    verifier: new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appAppleId)
  }))

  /** Checks the certificate chain, the signature and the bundle id. */
  async function decodeReceipt(receipt) {
    try {
      return await production.verifier.verifyAndDecodeTransaction(receipt)
    } catch (error) {
      if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) throw error
      return sandbox.verifier.verifyAndDecodeTransaction(receipt)
    }
  }

  /** A receipt does not show a later renewal or refund, so the verdict comes from the current status. */
  async function fetchSubscription({ environment, originalTransactionId }) {
    const { client, verifier } = environment === Environment.SANDBOX ? sandbox : production
    const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalTransactionId).catch(convertApiError)
    const item = groups
      .flatMap((group) => group.lastTransactions)
      .find((lastTransaction) => lastTransaction.originalTransactionId === originalTransactionId)
    if (!item) throw new InvalidReceiptError('The App Store has no subscription for the transaction')
    return {
      status: item.status,
      transaction: await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo),
      renewal: await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo)
    }
  }

  async function verifyReceipt(receipt) {
    const purchase = await decodeReceipt(receipt).catch(convertVerificationError)
    if (purchase.productId !== productId) throw new InvalidReceiptError(`The transaction is not for ${productId}`)

    const { status, transaction, renewal } = await fetchSubscription(purchase)
    const isInGracePeriod = status === Status.BILLING_GRACE_PERIOD
    const paidUntilMs = isInGracePeriod ? renewal.gracePeriodExpiresDate : transaction.expiresDate
    const isCurrent = status === Status.ACTIVE || isInGracePeriod
    return createEntitlement({
      productId,
      isPaid: isCurrent && !transaction.revocationDate && transaction.productId === productId,
      expiresAtMs: transaction.revocationDate ?? paidUntilMs,
      willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON
    })
  }

  return { verifyReceipt }
}
