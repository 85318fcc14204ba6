import { AWARDS } from '@yamabiko/core/awards'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useGetAwardProgressQuery } from '../../store/awards/awardApi.js'
import { useStyles } from '../../styles/useStyles.js'
import { Card, Notice, QueryView, Screen, ScrollContent, Text } from '../../ui/index.js'
import { AwardFilters, NO_FILTER } from './AwardFilters.jsx'
import { AwardRow } from './AwardRow.jsx'
import { PrefectureCard } from './PrefectureCard.jsx'

const ROW_AWARDS = AWARDS.filter((award) => award !== 'waja')

export function AwardsScreen({ navigation }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const [filter, setFilter] = useState(NO_FILTER)
  const query = useGetAwardProgressQuery(filter)

  const openAward = (award) => navigation.navigate('AwardDetail', { award, filter })
  const hasNoProgress =
    query.currentData !== undefined &&
    Object.values(query.currentData).every(({ counts }) => counts.needed === counts.total)
  const emptyNoticeProps =
    filter.band || filter.mode
      ? {
          message: t('awards.noMatch'),
          action: { label: t('awards.clearFilter'), onPress: () => setFilter(NO_FILTER) }
        }
      : {
          message: t('awards.empty'),
          action: { label: t('awards.logContact'), onPress: () => navigation.navigate('QsoForm') }
        }

  return (
    <Screen title={t('awards.title')} leadingAction="back">
      <QueryView query={query}>
        {(progressByAward) => (
          <ScrollContent>
            <AwardFilters filter={filter} onChange={setFilter} />
            {hasNoProgress && <Notice tone="primary" icon="trophy-outline" {...emptyNoticeProps} />}
            <PrefectureCard progress={progressByAward.waja} onPress={() => openAward('waja')} />
            <Card style={styles.rows}>
              {ROW_AWARDS.map((award) => (
                <AwardRow
                  key={award}
                  award={award}
                  progress={progressByAward[award]}
                  onPress={() => openAward(award)}
                />
              ))}
            </Card>
            <Text variant="caption" color="secondaryText" style={styles.footnote}>
              {t('awards.footnote')}
            </Text>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  rows: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.xs },
  footnote: { paddingHorizontal: spacing.xs }
})
