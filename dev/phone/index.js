// Must come first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values'

import { registerApp } from '../../src/registerApp.jsx'
import { createPhoneServices } from '../../src/services/createPhoneServices.js'
import { createBillingStandIn } from '../standIns/billing.js'

// Every service is real except billing, so premium features can be tried without a store account.
const services = createPhoneServices()
registerApp({ ...services, billing: createBillingStandIn(services) })
