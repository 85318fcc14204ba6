import { LogRefusal } from '@yamabiko/core/formats'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { serializeError } from '../../store/errors.js'
import { useStyles } from '../../styles/useStyles.js'
import { IconHeading, ScrollContent } from '../../ui/index.js'
import { FileCard } from './FileCard.jsx'

// After these refusals, another format or encoding can still read the file.
const CORRECTABLE_CODES = ['notALog', 'formatMismatch']

function getReasonCode(error) {
  if (error instanceof LogRefusal) return error.code
  return serializeError(error).code === 'storageFull' ? 'storageFull' : 'unreadable'
}

export function ImportRefusal({ error, readOptions, ...fileProps }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const code = getReasonCode(error)
  const isCorrectable = CORRECTABLE_CODES.includes(code) || Boolean(readOptions.format ?? readOptions.encoding)
  return (
    <ScrollContent>
      <FileCard {...fileProps} choices={isCorrectable ? readOptions : null} />
      <View role="alert" style={styles.reason}>
        <IconHeading
          icon="file-alert-outline"
          tone="error"
          title={t(`importing.refusals.${code}.title`, error.parameters)}
          message={t(`importing.refusals.${code}.message`)}
        />
      </View>
    </ScrollContent>
  )
}

const createStyles = ({ spacing }) => ({ reason: { flexGrow: 1, justifyContent: 'center', padding: spacing.md } })
