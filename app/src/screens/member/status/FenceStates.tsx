import { PAGE_SIZE } from '@geofence/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { StateMessage } from '../../../components/states/StateMessage';
import { sideOf } from '../../../monitoring/tracks';
import { useAppSelector } from '../../../store/hooks';
import { FenceCard } from './FenceCard';

/** The assigned fences in the server's order, with the occupied ones first. */
export function FenceStates() {
  const { t } = useTranslation();
  const { affiliation, fences, tracks } = useAppSelector(
    state => state.monitoring,
  );
  const [shown, setShown] = useState(PAGE_SIZE);

  if (fences.length === 0) {
    const loaded = affiliation?.status === 'archived' ? 'archived' : 'none';
    const reason = affiliation ? loaded : 'notLoaded';
    return (
      <StateMessage
        icon="map-marker-radius-outline"
        title={t(`member.fences.${reason}`)}
        message={t(`member.fences.${reason}Hint`)}
      />
    );
  }
  const cards = fences
    .map(fence => ({ fence, side: sideOf(tracks[fence.id]) }) as const)
    .sort((a, b) => Number(b.side === 'inside') - Number(a.side === 'inside'));
  return (
    <>
      <SectionTitle>{t('member.fences.title')}</SectionTitle>
      {cards.slice(0, shown).map(card => (
        <FenceCard key={card.fence.id} {...card} />
      ))}
      {cards.length > shown && (
        <Button
          variant="plain"
          label={t('common.loadMore')}
          onPress={() => setShown(shown + PAGE_SIZE)}
        />
      )}
    </>
  );
}
