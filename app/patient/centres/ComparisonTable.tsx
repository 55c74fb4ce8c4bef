import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui';
import { useCentreFormat } from '@/hooks/useCentreFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { useOrigin } from '@/hooks/useOrigin';
import type { CentreProfile } from '@/types/generated';
import { compareServices } from '@/utils/centreComparison';
import { getDistanceKm } from '@/utils/geo';
import { formatInterval, formatWeekday, groupWeekdays } from '@/utils/openingHours';

import { type ComparisonCell, ComparisonRow } from './ComparisonRow';

export function ComparisonTable({ centres }: { centres: CentreProfile[] }) {
  const { t } = useTranslation(['centres', 'common']);
  const { formatDistance, formatReplyTime, formatServicePrice } = useCentreFormat();
  const language = useLanguage();
  const { origin } = useOrigin();
  const centreNames = centres.map((centre) => centre.name);
  const { shared, remaining } = compareServices(centres.map((centre) => centre.services));

  function renderRow(
    label: string,
    getCell: (centre: CentreProfile, index: number) => ComparisonCell,
  ) {
    const columns = centres.map((centre, index) => [getCell(centre, index)]);
    return <ComparisonRow key={label} label={label} centreNames={centreNames} columns={columns} />;
  }

  return (
    <>
      <ListGroup title={t('compare.overview')}>
        {renderRow(t('common:rating'), ({ ratingAvg: rating, reviewCount: count }) =>
          rating === null
            ? { value: t('common:noReviews'), isAbsent: true }
            : {
                value: t('common:ratingValue', { rating }),
                detail: t('reviewCount', { count }),
                isRating: true,
              },
        )}
        {renderRow(t('compare.location'), (centre) => ({
          value: centre.district || centre.city,
          detail: origin ? formatDistance(getDistanceKm(origin, centre)) : centre.city,
        }))}
        {renderRow(t('compare.specialists'), ({ staff }) =>
          staff.length > 0
            ? { value: String(staff.length) }
            : { value: t('compare.notOffered'), isAbsent: true },
        )}
        {renderRow(t('compare.replyTime'), ({ replyTimeMinutes }) =>
          replyTimeMinutes === null
            ? { value: t('compare.notMeasured'), isAbsent: true }
            : { value: formatReplyTime(replyTimeMinutes) },
        )}
      </ListGroup>
      <ListGroup title={t('profile.tabs.hours')}>
        {groupWeekdays(centres.map((centre) => centre.hours)).map(({ first, last }) => {
          const dayNames = [...new Set([first, last])].map((day) => formatWeekday(day, language));
          return renderRow(dayNames.join(' – '), ({ hours }) => ({
            value: hours[first]?.map(formatInterval).join('\n') ?? t('closed'),
            isAbsent: !hours[first],
          }));
        })}
      </ListGroup>
      {shared.length > 0 && (
        <ListGroup title={t('compare.sharedServices')}>
          {shared.map(({ name, services }) =>
            renderRow(name, (_, index) => {
              const service = services[index];
              return service
                ? { value: formatServicePrice(service) }
                : { value: t('compare.notOffered'), isAbsent: true };
            }),
          )}
        </ListGroup>
      )}
      {remaining.flat().length > 0 && (
        <ListGroup title={t(shared.length > 0 ? 'compare.otherServices' : 'profile.tabs.services')}>
          <ComparisonRow
            centreNames={centreNames}
            columns={remaining.map((services) =>
              services.length === 0
                ? [{ value: t('compare.none'), isAbsent: true }]
                : services.map((service) => ({
                    value: service.name,
                    detail: formatServicePrice(service),
                  })),
            )}
          />
        </ListGroup>
      )}
    </>
  );
}
