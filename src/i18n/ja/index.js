import about from './about.json'
import awards from './awards.json'
import common from './common.json'
import detail from './detail.json'
import entry from './entry.json'
import exporting from './exporting.json'
import importing from './importing.json'
import location from './location.json'
import log from './log.json'
import lookup from './lookup.json'
import qsl from './qsl.json'
import reminder from './reminder.json'
import settings from './settings.json'
import subscription from './subscription.json'
import sync from './sync.json'

export default {
  about,
  awards,
  common,
  detail,
  entry,
  exporting,
  importing,
  location,
  log,
  lookup,
  qsl,
  reminder,
  settings,
  subscription,
  sync
}
