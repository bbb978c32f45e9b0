import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { RoundIcon } from '@/components/common/RoundIcon';
import { Section } from '@/components/common/Section';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { Ride } from '@/logic/ride';
import { colors } from '@/theme/tokens';

type Props = { ride: Ride };

const COLLAPSED_EVENT_COUNT = 5;

export function OverspeedEventList({ ride }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const events = ride.overspeedEvents;

  if (events.length === 0) {
    return (
      <ListGroup>
        <ListRow
          leading={
            <RoundIcon name="checkmark" backgroundColor={colors.okSurface} color={colors.ok} />
          }
          title={t('history.events.none')}
        />
      </ListGroup>
    );
  }

  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);
  return (
    <Section title={t('history.events.title', { eventCount: events.length })}>
      <ListGroup>
        {visibleEvents.map(({ at, peakKmh, suspect }) => (
          <ListRow
            key={at}
            leading={
              suspect ? (
                <RoundIcon
                  name="help"
                  backgroundColor={colors.cautionSurface}
                  color={colors.caution}
                />
              ) : (
                <RoundIcon name="warning" backgroundColor={colors.danger} />
              )
            }
            title={t('history.events.details', {
              time: formatInstant(at, 'time', ride.utcOffsetMinutes),
              kmh: peakKmh.toFixed(1),
            })}
            subtitle={suspect ? t('history.events.suspect') : undefined}
          />
        ))}
      </ListGroup>
      {visibleEvents.length < events.length && (
        <Button
          variant="text"
          label={t('history.events.showAll', { eventCount: events.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
