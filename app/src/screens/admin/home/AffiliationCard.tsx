import type { CountedAffiliation } from '@geofence/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { Touchable } from '../../../components/common/Touchable';
import { Row } from '../../../components/layout/Row';
import { useAppSelector } from '../../../store/hooks';
import { spacing, themedStyles } from '../../../theme';

const LINKS = [
  { tab: 'History', label: 'console.tabs.history' },
  { tab: 'Members', label: 'console.tabs.members' },
  { tab: 'Geofences', label: 'console.tabs.geofences' },
] as const;

interface Props {
  affiliation: CountedAffiliation;
  onOpen(tab: (typeof LINKS)[number]['tab']): void;
}

export function AffiliationCard({ affiliation, onOpen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, name, insideCount, memberCount, silentInsideCount } = affiliation;
  const isOwn = useAppSelector(
    state => state.session.user?.affiliationId === id,
  );
  const isArchived = affiliation.status === 'archived';
  return (
    <Card flush testID="affiliation-row">
      <Touchable onPress={() => onOpen('History')} style={styles.summary}>
        <IconTile
          name={isArchived ? 'archive-outline' : 'domain'}
          tone={isArchived ? 'neutral' : 'info'}
        />
        <View style={styles.words}>
          <Row>
            <AppText variant="card">{name}</AppText>
            {isOwn && <Badge tone="info" label={t('console.home.own')} />}
            {isArchived && (
              <Badge tone="neutral" label={t('console.affiliation.archived')} />
            )}
          </Row>
          <Row>
            <AppText variant="secondary" color="secondaryText">
              {memberCount === 0 && !isArchived
                ? t('console.home.noMembers')
                : t('console.home.insideOf', {
                    inside: insideCount,
                    count: memberCount,
                  })}
            </AppText>
            {silentInsideCount > 0 && (
              <Badge
                tone="warning"
                label={t('console.home.silentOf', { count: silentInsideCount })}
              />
            )}
          </Row>
        </View>
      </Touchable>
      <View style={styles.links}>
        {LINKS.map(({ tab, label }) => (
          <Touchable
            key={tab}
            aria-label={t('console.home.link', { screen: t(label), name })}
            onPress={() => onOpen(tab)}
            style={styles.link}
          >
            <AppText variant="label" color="primary">
              {t(label)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  words: { flex: 1, gap: 2 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  link: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
}));
