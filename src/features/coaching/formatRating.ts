import { numberLocale } from '@/locales/deviceLocale';

const ratingFormat = new Intl.NumberFormat(numberLocale, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function formatRating(rating: number): string {
  return ratingFormat.format(rating);
}
