import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Badge,
  Button,
  Card,
  RatingSummary,
  Row,
  Stack,
  Text,
  Touchable,
} from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import { useCentreFormat } from '@/hooks/useCentreFormat';
import { useOpenThread } from '@/hooks/useOpenThread';
import type { CentreOffer, RankedOffer } from '@/utils/offers';

import { OfferStatusBadge } from './OfferStatusBadge';
import { OfferTerms } from './OfferTerms';
import { PriceBar } from './PriceBar';

interface OfferCardProps {
  offer: CentreOffer & Partial<RankedOffer>;
  areaId: string;
  onAccept?: () => void;
}

export function OfferCard({ offer, areaId, onAccept }: OfferCardProps) {
  const { t } = useTranslation('offers');
  const { formatDistance } = useCentreFormat();
  const styles = useStyles();
  const navigation = useNavigation();
  const { openThread, isPending: isOpeningThread } = useOpenThread();
  const { centre, distanceKm } = offer;
  return (
    <Card accessibilityLabel={t('offerFrom', { name: centre.name })}>
      <Touchable
        accessibilityHint={t('viewCentre', { name: centre.name })}
        onPress={() => navigation.navigate('CentreProfile', { centreId: centre.id })}
        style={styles.content}
      >
        <Row>
          <Avatar name={centre.name} />
          <Stack fill gap="xxs">
            <Row wrap gap="xs">
              <Text variant="cardTitle" style={styles.name}>
                {centre.name}
              </Text>
              {offer.status !== 'active' && <OfferStatusBadge status={offer.status} />}
              {offer.isLowest && <Badge tone="success" label={t('lowest')} />}
              {offer.isTopRated && <Badge tone="warning" label={t('topRated')} />}
            </Row>
            <RatingSummary
              rating={centre.ratingAvg}
              reviewCount={centre.reviewCount}
              detail={distanceKm === null ? centre.city : formatDistance(distanceKm)}
            />
          </Stack>
        </Row>
        <OfferTerms offer={offer} areaId={areaId}>
          {offer.span && <PriceBar {...offer.span} />}
        </OfferTerms>
      </Touchable>
      {offer.status !== 'expired' && (
        <Row gap="sm" align="stretch">
          <Button
            fill
            size="small"
            variant="tonal"
            label={t('message')}
            loading={isOpeningThread}
            onPress={() => openThread({ centreId: centre.id })}
          />
          {onAccept && offer.allowedActions.includes('accept') && (
            <Button fill size="small" label={t('accept')} onPress={onAccept} />
          )}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(() => ({
  content: { gap: spacing.md },
  name: { flexGrow: 1 },
}));
