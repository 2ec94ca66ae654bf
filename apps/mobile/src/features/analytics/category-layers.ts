import {
  type Category,
  CATEGORY_COLORS,
  type ChartPoint,
  mergeCategorySeries,
  resolveCategory,
  type SpendingSeries,
} from '@expense-tracker/domain';

type CategoryLayer = { name: string; color: string; points: ChartPoint[] };

const MAX_COLORED_LAYERS = 5;

/** Gives the first of `listedGroups` a layer each, so that a card's rows are its legend, and merges the rest in grey. */
export function listCategoryLayers(
  series: readonly SpendingSeries[],
  listedGroups: readonly { key: string }[],
  categories: readonly Category[],
): CategoryLayer[] {
  const leadingSeries = listedGroups
    .slice(0, MAX_COLORED_LAYERS)
    .flatMap((group) => series.filter(({ key }) => key === group.key));
  const remainingSeries = series.filter((candidate) => !leadingSeries.includes(candidate));
  const layers = leadingSeries.map(({ key, points }) => {
    const { name, color } = resolveCategory(categories, key, 'expense');
    return { name, color, points };
  });
  return [
    ...layers,
    { name: 'Everything else', color: CATEGORY_COLORS.grey, points: mergeCategorySeries(remainingSeries) },
  ];
}
