import { useTranslation } from 'react-i18next';

const MILLIMETRES_PER_UNIT = { mm: 1, cm: 10, m: 1000 };
const MAX_RANGE_IN_MILLIMETRES_MM = 80;
const MAX_RANGE_IN_CENTIMETRES_MM = 1500;

function getUnit(rangeMm: number): keyof typeof MILLIMETRES_PER_UNIT {
  if (rangeMm <= MAX_RANGE_IN_MILLIMETRES_MM) return 'mm';
  return rangeMm <= MAX_RANGE_IN_CENTIMETRES_MM ? 'cm' : 'm';
}

/** `rangeMm` selects the unit, so that all values on one slider share it. */
export function useFormatSize(rangeMm: number): (sizeMm: number) => string {
  const { t } = useTranslation('quiz');
  const unit = getUnit(rangeMm);
  return (sizeMm) => t(`size.units.${unit}`, { value: sizeMm / MILLIMETRES_PER_UNIT[unit] });
}
