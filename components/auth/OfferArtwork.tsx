import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar, FadeIn, Icon, Row, Stack, Text } from '@/components/ui';
import { radius, spacing } from '@/constants/dimensions';
import { lightPalette, shadows } from '@/constants/palette';
import { LightPaletteProvider } from '@/context/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatPriceRange } from '@/utils/money';

const CARDS = [
  {
    name: 'Boğaz Dental',
    tone: 'accent',
    min: '24000',
    max: '29000',
    align: 'flex-start',
    rotate: '-2deg',
  },
  {
    name: 'Moda Ağız ve Diş',
    tone: 'teal',
    min: '27500',
    max: '31000',
    align: 'flex-end',
    rotate: '2deg',
  },
  {
    name: 'Ada Klinik',
    tone: 'violet',
    min: '26000',
    max: '34000',
    align: 'center',
    rotate: '-1deg',
  },
] as const;

/** Below this window height, a third card would push the sign-in button off the screen. */
const MIN_HEIGHT_FOR_ALL_CARDS = 780;
const STAGGER_MS = 120;

/** A drawing of three offers from fictional centres. */
export function OfferArtwork() {
  const language = useLanguage();
  const { height } = useWindowDimensions();
  return (
    <LightPaletteProvider>
      <View aria-hidden style={styles.artwork}>
        {CARDS.slice(0, height < MIN_HEIGHT_FOR_ALL_CARDS ? 2 : 3).map((card, index) => (
          <FadeIn key={card.name} delayMs={index * STAGGER_MS}>
            <Row
              style={[styles.card, { alignSelf: card.align, transform: [{ rotate: card.rotate }] }]}
            >
              <Avatar name={card.name} tone={card.tone} />
              <Stack fill gap={0}>
                <Text allowFontScaling={false} variant="metadata" color="muted">
                  {card.name}
                </Text>
                <Text allowFontScaling={false} variant="section" numberOfLines={1}>
                  {formatPriceRange(card.min, card.max, 'TRY', language)}
                </Text>
              </Stack>
              {index === 0 && <Icon name="checkmark-circle" size={24} color="success" />}
            </Row>
          </FadeIn>
        ))}
      </View>
    </LightPaletteProvider>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  card: {
    width: '86%',
    minWidth: 292,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: lightPalette.surface,
    boxShadow: shadows.floating,
  },
});
