import type { Unit } from '../../../domain/quantity';

export const UNIT_LABELS: Record<Unit, string> = {
  each: 'Each',
  ft: 'Per ft',
  circuit: 'Per circuit',
  job: 'Per job',
};

/** The line under a feature's name: "Per ft · Tape light and driver". */
export function coverageText(unit: Unit, covers: string | undefined): string {
  const saysUnit = unit === 'ft' || !covers;
  return [saysUnit && UNIT_LABELS[unit], covers].filter(Boolean).join(' · ');
}
