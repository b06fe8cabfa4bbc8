import { addDays, dayOf } from '../../../domain/calendarDay';
import { featuresById, ROOM_PRESETS, type CatalogFeature, type RoomType } from '../../catalog';
import { letterheadOf, type CompanyProfile } from '../../company';
import { quoteNumber, type QuoteRoom } from '../../quotes';
import type { DocumentSource } from '../domain/composeDocument';

const LINES_PER_ROOM = 3;

function exampleRoom(roomType: RoomType, catalog: CatalogFeature[]): QuoteRoom {
  const items = ROOM_PRESETS[roomType].starterSets[0].items.slice(0, LINES_PER_ROOM);
  const lines = items.flatMap(({ featureId, quantity }) => {
    const feature = featuresById(catalog).get(featureId);
    return feature
      ? { ...feature, featureId, quantity, note: '', unitPrice: feature.defaultPrice }
      : [];
  });
  return { name: roomType, roomType, lines };
}

/** A short job at the user's own prices, on which to show the branding. It is never stored. */
export function exampleSource(
  profile: CompanyProfile,
  symbol: string,
  logoDataUri: string | null,
  catalog: CatalogFeature[],
): DocumentSource {
  const date = dayOf(Date.now());
  const { priceDetail, terms, depositRate, defaultTaxRate } = profile;
  return {
    number: quoteNumber(1),
    date,
    validUntil: addDays(date, profile.validityDays),
    letterhead: letterheadOf(profile, symbol),
    logoDataUri,
    content: {
      ...{ customerName: 'Your customer', jobAddress: 'Job address' },
      ...{ customerPhone: '', customerEmail: '', notes: '', scope: '' },
      ...{ priceDetail, terms, depositRate, taxRate: defaultTaxRate },
      discountType: 'none',
      discountValue: 0,
      rooms: [exampleRoom('Kitchen', catalog), exampleRoom('Bathroom', catalog)],
    },
  };
}
