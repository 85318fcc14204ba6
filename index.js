// Must come first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values'

import { registerApp } from './src/registerApp.jsx'
import { createPhoneServices } from './src/services/createPhoneServices.js'

registerApp(createPhoneServices())
