import { BillingControls } from './BillingControls.jsx'
import { DeviceControls } from './DeviceControls.jsx'
import { LocationControls } from './LocationControls.jsx'
import { LookupControls } from './LookupControls.jsx'
import { MailControls } from './MailControls.jsx'
import { NotificationControls } from './NotificationControls.jsx'
import { SampleLogControls } from './SampleLogControls.jsx'

/** `store` is null until the app has opened its database. Each group renders a `fieldset` with a `legend`. */
export function DevControls({ services, store }) {
  return (
    <>
      {store && <SampleLogControls store={store} />}
      <DeviceControls services={services} />
      {store && (
        <>
          <MailControls services={services} store={store} />
          <BillingControls services={services} store={store} />
          <LookupControls services={services} store={store} />
          <LocationControls services={services} store={store} />
          <NotificationControls services={services} store={store} />
        </>
      )}
    </>
  )
}
